// Compiles the app to Hermes bytecode for both phones, which catches what only the web accepts.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { MEGABYTE } from '@/core/limits';

const OUT = '.cache/native';
const PLATFORMS = ['ios', 'android'];

const platforms = PLATFORMS.flatMap((platform) => ['-p', platform]);
execFileSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'export', ...platforms, '--output-dir', OUT],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://logbook.example',
    },
  },
);

const { fileMetadata } = JSON.parse(readFileSync(`${OUT}/metadata.json`, 'utf8'));
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  if (!bundle.endsWith('.hbc')) throw new Error(`The ${platform} bundle is not Hermes bytecode.`);
  const size = statSync(`${OUT}/${bundle}`).size / MEGABYTE;
  console.log(`${platform}: ${size.toFixed(2)} MB of Hermes bytecode`);
}
