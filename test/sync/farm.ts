import { addDictation, sortNow } from '@/features/dictation/actions';
import { confirmVisit } from '@/features/review/actions';
import { addTask } from '@/features/tasks/actions';
import { planVisit } from '@/features/visits/actions';
import { change, type Member } from '@/test/support/client';
import { openPhone, syncAll, type Phone } from '@/test/support/phone';
import { startServer, type TestServer } from '@/test/support/server';

export const WORDS = 'diagnosis leaf rust, buy 2 liters fungicide, remind in 15 days fumigate';
export const MINUTE = 60_000;

const started: TestServer[] = [];
afterEach(() => Promise.all(started.splice(0).map((server) => server.stop())));

/** A joined farm, its adviser's phone and its owner's, all in step and on one clock. */
export async function openFarm() {
  const server = await startServer({ now: '2027-03-01T08:00:00Z' });
  started.push(server);
  const members = { adviser: await server.signUp('adviser'), owner: await server.signUp('owner') };
  const { id: farmId } = await server.join(members.owner, members.adviser);

  async function newPhone(role: 'adviser' | 'owner', options = {}) {
    const phone = await openPhone(server, members[role], { clock: server.clock.now, ...options });
    await phone.sync();
    return phone;
  }
  const [adviser, owner] = [await newPhone('adviser'), await newPhone('owner')];

  async function sharedTask(fields = {}) {
    const task = { farmId, title: 'Weed', dueDate: '2027-03-05', ...fields };
    const { id } = await adviser.act((action) => addTask(action, task));
    await syncAll(adviser, owner);
    server.clock.advance(MINUTE);
    return id;
  }

  return { server, members, farmId, adviser, owner, newPhone, sharedTask };
}

export async function dictate(phone: Phone, farmId: string, words = WORDS) {
  const { id } = await phone.act((a) => planVisit(a, { farmId, scheduledFor: '2027-03-01' }));
  await phone.act((action) => addDictation(action, id, words, 'en'));
  return id;
}

export const confirm = (phone: Phone, id: string) =>
  phone.act(async (action) => {
    await sortNow(action, id);
    await confirmVisit(action, id, (await action.get('visit', id)).draft!);
  });

export async function addManyTasks(server: TestServer, as: Member, farmId: string, count: number) {
  const task = () => change('task', { farmId, title: 'Weed', dueDate: '2027-03-05' });
  for (let sent = 0; sent < count; sent += 500) {
    await server.call('POST', '/sync', as, { changes: Array.from({ length: 500 }, task) });
  }
}
