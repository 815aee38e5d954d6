// Compiles the app to Hermes bytecode for both phones, which catches what only the web accepts.
import { MEGABYTE } from '@/core/limits';
import { compileBytecode } from './hermes';

for (const { platform, bytecode } of compileBytecode('ios', 'android')) {
  console.log(`${platform}: ${(bytecode.length / MEGABYTE).toFixed(2)} MB of Hermes bytecode`);
}
