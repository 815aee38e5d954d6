import { DAY_MS } from '@/core/days';
import { LOSES_ANSWERS, OFFLINE, type Network, type Phone } from '@/test/support/phone';
import { hasUnsentWork } from '@/sync/queue';
import type { World } from './world';

export const DISK_FAULT = 'the phone died';

const ours = (status: number, code: string) => ({
  status,
  data: JSON.stringify({ code, message: code }),
});

/** What can happen to one request. `meanwhile` lets the rest of the world move on. */
export function networkFaults(
  world: World,
  meanwhile: () => Promise<void>,
): Record<string, Network> {
  return {
    lostRequest: OFFLINE,
    lostAnswer: LOSES_ANSWERS,
    sentTwice: (_, deliver) => deliver().then(deliver),
    arrivesLate(request, deliver) {
      world.strays.push(deliver);
      return OFFLINE(request, deliver);
    },
    repeatedLate(_, deliver) {
      world.strays.push(deliver);
      return deliver();
    },
    slowRequest: (_, deliver) => meanwhile().then(deliver),
    slowAnswer: (_, deliver) => deliver().then((answer) => meanwhile().then(() => answer)),
    serverFault: async () => ours(500, 'serverFault'),
    faultAfterCommit: (_, deliver) => deliver().then(() => ({ status: 502, data: 'Bad Gateway' })),
    throttled: async () => ours(429, 'tooManyTries'),
    hotelPage: async () => ({ status: 200, data: '<html>Welcome! Please log in.</html>' }),
    async strictProxy(request, deliver) {
      const { changes = [] } = typeof request.data === 'string' ? JSON.parse(request.data) : {};
      const isMany = new Set(changes.map(({ actionId }) => actionId)).size > 1;
      return isMany ? { status: 413, data: 'Too large' } : deliver();
    },
  };
}

/** What can happen to a phone that is not in the middle of a sync. */
export const MISHAPS: Record<string, (world: World, phone: Phone) => Promise<unknown>> = {
  restart: (_, phone) => phone.restart(),

  async diesMidWrite({ random }, phone) {
    const table = random.pick(['meta', 'serverCopy', 'task', 'visit', 'owedCopy']);
    const die = `select raise(fail, '${DISK_FAULT}')`;
    const network = phone.network;
    // Only the engine's writes are cut short: a person's failed action is simply not done.
    phone.network = (_, deliver) => deliver();
    phone.sqlite.exec(`create temp trigger die before insert on ${table} begin ${die}; end`);
    await phone.sync();
    phone.sqlite.exec('drop trigger die');
    phone.network = network;
    await phone.restart();
  },

  async clockJumps({ random, skews, phones }, phone) {
    const size = random.pick([0, 60_000, 3_600_000, DAY_MS, 400 * DAY_MS]);
    skews[phones.indexOf(phone)] = random.pick([-size, size]);
  },

  async sessionEndsOrIsRenewed({ members, phones }, phone) {
    const { token } = members[phones.indexOf(phone)];
    phone.token = phone.token === token ? 'ended' : token;
  },

  async tidiesFailures({ random }, phone) {
    for (const { actionId, problem } of await phone.failed()) {
      const givesUp = problem.code === 'notAllowed' && random.chance(0.5);
      await (givesUp ? phone.engine.discard(actionId) : phone.engine.retry(actionId));
    }
  },

  /** Signing out with nothing unsent erases the copy. After a restore it might be the only one. */
  async signsOutAndIn(world, phone) {
    if (world.hasRestore || (await hasUnsentWork(phone.logbook.db))) return;
    const index = world.phones.indexOf(phone);
    world.phones[index] = await world.install(index);
    world.phones[index].network = phone.network;
    phone.sqlite.close();
  },
};
