import { plusDays } from '@/core/days';
import type { Entity, RecordOf } from '@/core/records/entities';
import { RECURRENCES } from '@/core/records/fields';
import type { Action } from '@/db/action';
import { addDictation, sortNow } from '@/features/dictation/actions';
import { setBought } from '@/features/purchases/actions';
import { confirmVisit } from '@/features/review/actions';
import { addTask, answerTask, editTask, stopRepeating, undoAnswer } from '@/features/tasks/actions';
import {
  cancelVisit,
  deleteVisit,
  moveVisit,
  planVisit,
  rescheduleVisit,
} from '@/features/visits/actions';
import type { Phone } from '@/test/support/phone';
import type { World } from './world';

/** Something that a person does. It gives false when their phone holds nothing to do it to. */
type Deed = (world: World, phone: Phone) => Promise<unknown>;

/** Marks the values of actions that the server must refuse whole. */
export const REFUSED = 'refused';

/** Of the oldest few, so that people often touch the same record. */
async function choose<E extends Entity>(
  { random }: World,
  phone: Phone,
  entity: E,
  suits: (record: RecordOf<E>, phone: Phone) => unknown = () => true,
) {
  const records = (await phone.all(entity)).filter((record) => suits(record, phone));
  return random.pick(random.chance(0.7) ? records.slice(0, 2) : records);
}

const on =
  <E extends Entity>(
    entity: E,
    work: (action: Action, record: RecordOf<E>, world: World, phone: Phone) => Promise<unknown>,
    suits?: (record: RecordOf<E>, phone: Phone) => unknown,
  ): Deed =>
  async (world, phone) => {
    const record = await choose(world, phone, entity, suits);
    return !!record && world.act(phone, (action) => work(action, record, world, phone));
  };

const day = ({ random }: World) => plusDays('2027-01-25', random.below(40));
const isPlanned = ({ status }) => status === 'scheduled';
const isOpen = ({ status }) => status === 'open';
const isOwnPhoto = ({ uploaderId }, { account }: Phone) =>
  account.role === 'adviser' || uploaderId === account.id;

async function placeOn(action: Action, farmId: string, { random }: World) {
  const plots = await action.query((db) =>
    db.selectFrom('plot').select('id').where('farmId', '=', farmId).execute(),
  );
  return random.pick([null, ...plots.map(({ id }) => id)]);
}

const SHARED: Record<string, [weight: number, Deed]> = {
  renameFarm: [3, on('farm', (a, { id }, w) => a.update('farm', id, { name: w.word() }))],
  setCrop: [3, on('farm', (a, { id }, w) => a.update('farm', id, { crop: w.word() }))],
  locateFarm: [
    2,
    on('farm', (a, { id }, { random }) =>
      a.update('farm', id, { lat: random.below(3), lng: random.below(3) }),
    ),
  ],
  renameSelf: [
    1,
    on(
      'user',
      (a, { id }, w) => a.update('user', id, { name: w.word(), voiceAssistant: true }),
      ({ id }, { account }) => id === account.id,
    ),
  ],
  done: [5, on('task', (a, { id }) => answerTask(a, id, 'done'), isOpen)],
  couldNot: [5, on('task', (a, { id }, w) => answerTask(a, id, 'could_not', w.word()), isOpen)],
  undo: [
    2,
    on(
      'task',
      (a, { id }) => undoAnswer(a, id),
      (task) => !isOpen(task),
    ),
  ],
  buy: [4, on('purchaseItem', (a, { id, boughtAt }) => setBought(a, [id], !boughtAt))],
  captionPhoto: [
    2,
    on('photo', (a, { id }, w) => a.update('photo', id, { note: w.word() }), isOwnPhoto),
  ],
  deletePhoto: [1, on('photo', (a, { id }) => a.remove('photo', id), isOwnPhoto)],
  takePhoto: [
    1,
    async (world, phone) => {
      const farm = await choose(world, phone, 'farm');
      if (!farm) return false;
      const photo = { farmId: farm.id, tags: ['pest' as const], fileName: 'photo.jpg' };
      world.ledger.photos.add(await phone.engine.queuePhoto(photo));
    },
  ],
};

async function dictate(action: Action, visitId: string, world: World, phone: Phone) {
  const word = world.word();
  const when = world.random.pick(['in 15 days', 'every month', 'every week']);
  const words = `diagnosis ${word}, buy 2 liters ${world.word()}, remind ${when} ${world.word()}`;
  await addDictation(action, visitId, words, 'en');
  world.ledger.dictated.push({ visitId, word, author: world.phones.indexOf(phone) });
}

const ADVISER: typeof SHARED = {
  addClient: [
    1,
    (w, phone) =>
      w.act(phone, (a) =>
        a.create('farm', { name: w.word(), adviserId: phone.account.id, createdAt: a.now }),
      ),
  ],
  deleteClient: [
    1,
    on(
      'farm',
      (a, { id }) => a.remove('farm', id),
      ({ ownerId }) => !ownerId,
    ),
  ],
  addPlot: [2, on('farm', (a, { id }, w) => a.create('plot', { farmId: id, name: w.word() }))],
  renamePlot: [2, on('plot', (a, { id }, w) => a.update('plot', id, { name: w.word() }))],
  deletePlot: [1, on('plot', (a, { id }) => a.remove('plot', id))],
  addStorehouse: [
    1,
    on('farm', (a, { id }, w) => a.create('storehouse', { farmId: id, name: w.word() })),
  ],
  plan: [
    2,
    on('farm', async (a, { id }, w) =>
      planVisit(a, { farmId: id, scheduledFor: day(w), placeId: await placeOn(a, id, w) }),
    ),
  ],
  dictateUnplanned: [
    4,
    on('farm', async (a, { id }, w, phone) => {
      const visit = await planVisit(a, { farmId: id, scheduledFor: day(w) });
      await dictate(a, visit.id, w, phone);
    }),
  ],
  dictate: [6, on('visit', (a, { id }, w, phone) => dictate(a, id, w, phone), isPlanned)],
  sortNow: [
    3,
    on(
      'visit',
      (a, { id }) => sortNow(a, id),
      ({ structuring }) => structuring === 'pending',
    ),
  ],
  confirm: [
    9,
    on(
      'visit',
      (a, { id, draft }) => confirmVisit(a, id, draft!),
      (visit) => isPlanned(visit) && visit.structuring === 'ready',
    ),
  ],
  correct: [
    3,
    on(
      'visit',
      (a, { id, draft }, { random }) => {
        const rows = draft!.rows
          .filter(() => random.chance(0.8))
          .map((row) => ('quantity' in row ? { ...row, quantity: 1 + random.below(3) } : row));
        return confirmVisit(a, id, { ...draft!, rows });
      },
      ({ status, draft }) => status === 'done' && draft,
    ),
  ],
  reschedule: [2, on('visit', (a, { id }, w) => rescheduleVisit(a, id, day(w)), isPlanned)],
  cancel: [1, on('visit', (a, { id }) => cancelVisit(a, id), isPlanned)],
  deleteVisit: [1, on('visit', (a, { id }) => deleteVisit(a, id))],
  moveVisit: [
    1,
    async (world, phone) => {
      const farm = await choose(world, phone, 'farm');
      const isElsewhere = ({ farmId, status }) =>
        farm && farmId !== farm.id && ['scheduled', 'done'].includes(status);
      return on('visit', (a, { id }) => moveVisit(a, id, farm.id), isElsewhere)(world, phone);
    },
  ],
  addTask: [
    5,
    on('farm', async (a, { id }, w) => {
      const plan = { dueDate: day(w), recurrence: w.random.pick(RECURRENCES) };
      await addTask(a, { ...plan, farmId: id, title: w.word(), placeId: await placeOn(a, id, w) });
    }),
  ],
  retitleTask: [4, on('task', (a, { id }, w) => editTask(a, id, { title: w.word() }))],
  moveTask: [2, on('task', (a, { id }, w) => editTask(a, id, { dueDate: day(w) }))],
  stopSeries: [
    3,
    on(
      'task',
      (a, { id }) => stopRepeating(a, id),
      (t) => isOpen(t) && t.recurrence !== 'none',
    ),
  ],
  deleteTask: [1, on('task', (a, { id }) => a.remove('task', id))],
};

const OWNER: typeof SHARED = {
  join: [
    1,
    (world, phone) =>
      world.join(
        world.members[world.phones.indexOf(phone)],
        world.random.pick(world.stage.advisers),
      ),
  ],
  /** No screen does this: one allowed write and one forbidden, in one action. */
  overstep: [
    1,
    async (world, phone) => {
      const farm = await choose(world, phone, 'farm');
      if (!farm) return false;
      await phone.act(async (action) => {
        await action.update('farm', farm.id, { crop: `${REFUSED} ${world.word()}` });
        await action.update('farm', farm.id, { contactName: `${REFUSED} ${world.word()}` });
      });
    },
  ],
};

const weighted = (deeds: typeof SHARED): [string, Deed][] =>
  Object.entries(deeds).flatMap(([name, [weight, deed]]) => Array(weight).fill([name, deed]));

const DEEDS = {
  adviser: weighted({ ...SHARED, ...ADVISER }),
  owner: weighted({ ...SHARED, ...OWNER }),
};

export async function doSomething(world: World, phone: Phone) {
  for (;;) {
    const [name, deed] = world.random.pick(DEEDS[phone.account.role]);
    if ((await deed(world, phone)) === false) continue;
    return world.log(`phone ${world.phones.indexOf(phone)}: ${name}`);
  }
}

/** A repeating task and a dictated visit that several phones hold, so that conflicts come early. */
export async function shareFirstWork(world: World) {
  const [phone] = world.phones;
  await phone.sync();
  const [{ id: farmId }] = await phone.all('farm');
  await world.act(phone, async (action) => {
    const dueDate = '2027-01-31';
    await addTask(action, { farmId, dueDate, title: world.word(), recurrence: 'monthly' });
    const visit = await planVisit(action, { farmId, scheduledFor: day(world) });
    await dictate(action, visit.id, world, phone);
  });
  for (const each of world.phones) await each.sync();
}
