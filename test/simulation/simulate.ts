import { GOOD, type Network, type Phone } from '@/test/support/phone';
import { doSomething, shareFirstWork } from './deeds';
import { MISHAPS, networkFaults } from './faults';
import { checkAnswer, checkInvariants } from './invariants';
import type { Stage } from './stage';
import { World } from './world';

const STEPS = 60;
const FAULT_RATE = 0.3;
const QUIET_ROUNDS = 8;

/** Every answer is checked for leaks, and each request may go to another server process. */
function connect(world: World, index: number, pickFault: () => Network) {
  world.phones[index].network = (request, deliver) =>
    pickFault()(request, async () => {
      world.phones[index].server = world.random.pick(world.stage.servers);
      const answer = await deliver();
      try {
        if (answer.status >= 500) throw new Error(`The server failed on ${request.url}`);
        checkAnswer(world, world.members[index].user, answer.data);
      } catch (alarm) {
        world.alarms.push(alarm);
      }
      return answer;
    });
}

async function liveThroughFaults(world: World) {
  const { random, stage, phones, strays, log } = world;
  const busy = new Set<Phone>();

  async function occupy(phone: Phone, what: string, work: () => Promise<unknown>) {
    log(`phone ${phones.indexOf(phone)}: ${what}`);
    busy.add(phone);
    await work();
    busy.delete(phone);
  }

  const deliverStray = async () => strays.shift()?.();

  async function step() {
    stage.clock?.advance(3_000 + random.below(600_000));
    // The adviser with two phones is the busiest.
    const phone = phones[random.pick([0, 0, 0, 1, 1, 1, 2, 3, 3, 4, 5])];
    const draw = random.below(100);
    if (draw < 50 || busy.has(phone)) return doSomething(world, phone);
    if (draw < 84) return occupy(phone, 'sync', phone.sync);
    if (draw < 88) return occupy(phone, 'waits while a stray request arrives', deliverStray);
    const [name, mishap] = random.pick(Object.entries(MISHAPS));
    return occupy(phone, name, () => mishap(world, phone));
  }

  const meanwhile = () =>
    step()
      .then(step)
      .catch((alarm) => void world.alarms.push(alarm));
  const faults = Object.entries(networkFaults(world, meanwhile));
  for (const index of phones.keys()) {
    connect(world, index, () => {
      if (!random.chance(FAULT_RATE)) return GOOD;
      const [name, fault] = random.pick(faults);
      log(`phone ${index}: request meets ${name}`);
      return fault;
    });
  }

  const backupAt = world.hasRestore ? random.below(STEPS) : NaN;
  const restoreAt = backupAt + random.below(STEPS - backupAt);
  let restore = async () => {};
  for (let count = 0; count < STEPS; count++) {
    if (count === backupAt) restore = await stage.backUp().finally(() => log('backup'));
    await step();
    if (count === restoreAt) await restore().finally(() => log('restore'));
  }
}

/** People sign in again, retry failed photos, and give up what they were not allowed to do. */
async function growQuiet(world: World) {
  for (const [index, phone] of world.phones.entries()) {
    connect(world, index, () => GOOD);
    phone.token = world.members[index].token;
  }
  for (const stray of world.strays) await stray();
  for (let round = 0, before = ''; round < QUIET_ROUNDS; round++) {
    world.stage.clock?.advance(60_000);
    for (const phone of world.phones) {
      const uploads = await phone.logbook.db.selectFrom('photoUpload').select('id').execute();
      for (const { id } of uploads) await phone.engine.retryPhoto(id);
      await phone.sync();
      for (const { actionId, changes } of await phone.failed()) {
        if (changes.some(({ payload }) => payload.contactName))
          await phone.engine.discard(actionId);
      }
    }
    const after = JSON.stringify(world.phones.map((phone) => phone.contents()));
    if (after === before) return;
    before = after;
  }
  throw new Error('The phones never grew quiet');
}

/** Plays one seed, and throws if anything that sync promises does not hold. */
export async function simulate(stage: Stage, seed: number, log = (_: string) => {}) {
  await stage.reset();
  const world = new World(stage, seed, log);
  const [[first, second], owners] = [stage.advisers, stage.owners];
  await world.join(owners[0], first);
  await world.join(owners[1], first);
  await world.join(owners[1], second);
  await world.join(owners[2], second);
  for (const index of world.members.keys()) world.phones.push(await world.install(index));
  try {
    await shareFirstWork(world);
    await liveThroughFaults(world);
    await growQuiet(world);
    if (world.alarms.length > 0) throw world.alarms[0];
    await checkInvariants(world);
  } catch (error) {
    const cause = world.alarms[0] ?? error;
    const replay = `npm run simulate -- --seed ${seed}`;
    throw new Error(`Seed ${seed}: ${(cause as Error).message}\nReplay it: ${replay}`, { cause });
  } finally {
    for (const phone of world.phones) phone.sqlite.close();
  }
}
