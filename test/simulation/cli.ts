import { parseArgs } from 'node:util';
import { simulate } from './simulate';
import { openStage } from './stage';

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { seed: text, seeds: text, from: text } });
const first = Number(values.seed ?? values.from ?? 1);
const count = values.seed ? 1 : Number(values.seeds ?? 200);

async function main() {
  if (!Number.isInteger(first + count)) throw new Error('Use --seed N, or --seeds N [--from N].');
  const stage = await openStage();
  let failures = 0;
  for (let done = 1; done <= count; done++) {
    await simulate(stage, first + done - 1, values.seed ? console.log : undefined).catch(
      (error) => {
        failures++;
        console.error(values.seed ? error.cause : error.message);
      },
    );
    if (done % 500 === 0 || done === count) console.log(`${done} seeds, ${failures} failed`);
  }
  await stage.stop();
  process.exitCode = failures > 0 ? 1 : 0;
}

void main();
