import { readFileSync } from 'node:fs';
import { expoExport } from './expoExport.mjs';

const OUT = '.cache/native';

/** Compiles the app as a release build does, and gives the bytecode that each phone loads. */
export function compileBytecode(...platforms: string[]): { platform: string; bytecode: Buffer }[] {
  expoExport(platforms, OUT, { EXPO_PUBLIC_API_URL: 'https://logbook.example' });
  const { fileMetadata } = JSON.parse(readFileSync(`${OUT}/metadata.json`, 'utf8'));
  return platforms.map((platform) => {
    const { bundle } = fileMetadata[platform];
    if (!bundle.endsWith('.hbc')) throw new Error(`The ${platform} bundle is not Hermes bytecode.`);
    return { platform, bytecode: readFileSync(`${OUT}/${bundle}`) };
  });
}
