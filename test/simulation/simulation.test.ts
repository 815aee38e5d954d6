import { simulate } from './simulate';
import { openStage, type Stage } from './stage';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);

let stage: Stage;
beforeAll(async () => void (stage = await openStage()));
afterAll(() => stage.stop());

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'sync keeps its promises under the faults of seed %i',
  (seed) => simulate(stage, seed),
);
