import type { SignedIn } from '@/core/accounts';
import { mondayOf, plusDays, toDay, type Day } from '@/core/days';
import type { Action } from '@/db/action';
import type { Database } from '@/db/schema';
import { setBought } from '@/features/purchases/actions';
import { answerTask } from '@/features/tasks/actions';
import { planVisit, rescheduleVisit } from '@/features/visits/actions';
import { addFarm } from '@/test/support/adviser';
import { recordVisit, withPhone, type World } from '@/test/support/world';
import { FARMS, type DemoFarm } from './farms';

export const PASSWORD = 'demo-password';
export const EMAILS = { adviser: 'adviser@example.com', owner: 'owner@example.com' };

async function fillFarm(action: Action, farmId: string, farm: DemoFarm, today: Day): Promise<void> {
  await action.update('farm', farmId, farm.facts);
  for (const plot of farm.plots) await action.create('plot', { farmId, ...plot });
  await action.create('storehouse', { farmId, name: 'Main shed' });
  for (const [daysAgo, words] of farm.visits) {
    await recordVisit(action, { farmId, words, day: plusDays(today, -daysAgo) });
  }
  const next = await planVisit(action, { farmId, scheduledFor: plusDays(today, farm.nextVisitIn) });
  if (farm.postponedBy) {
    await rescheduleVisit(action, next.id, plusDays(next.scheduledFor, farm.postponedBy));
  }
}

/** Answers the tasks and buys the purchases that earlier weeks would have seen to. */
async function catchUp(action: Action, today: Day): Promise<void> {
  const firstOverdue = (db: Database) =>
    db
      .selectFrom('task')
      .select('id')
      .where('status', '=', 'open')
      .where('dueDate', '<', mondayOf(today))
      .orderBy('dueDate')
      .executeTakeFirst();
  // Answering a repeating task makes its next instance, which may be overdue as well.
  for (let count = 1, task; (task = await action.query(firstOverdue)); count++) {
    if (count % 6) await answerTask(action, task.id, 'done');
    else await answerTask(action, task.id, 'could_not', 'It rained all week');
  }
  const old = await action.query((db) =>
    db
      .selectFrom('purchaseItem')
      .innerJoin('visit', 'visit.id', 'purchaseItem.visitId')
      .select('purchaseItem.id')
      .where('visit.scheduledFor', '<', plusDays(today, -20))
      .execute(),
  );
  await setBought(
    action,
    old.map(({ id }) => id),
    true,
  );
}

/** Fills an empty server through its API and the app's own actions, as real phones would. */
export async function playStory({
  url,
  server,
}: World): Promise<Record<keyof typeof EMAILS, SignedIn>> {
  const signUp = (role: keyof typeof EMAILS, name: string, phone: string): Promise<SignedIn> =>
    server.signUp(role, { name, phone, email: EMAILS[role], password: PASSWORD });
  const adviser = await signUp('adviser', 'Ana Ruiz', '+12025550143');
  const owner = await signUp('owner', 'Tom Hale', '+12025550178');
  const phone = await withPhone(url, adviser);
  const today = toDay(new Date());

  for (const farm of FARMS) {
    const { name, contact } = farm;
    const { id } = contact
      ? await phone.act((action) =>
          addFarm(action, name, { ...contact, adviserId: adviser.user.id }),
        )
      : await server.join(owner, adviser, name);
    await phone.act((action) => fillFarm(action, id, farm, today));
  }
  await phone.act((action) => catchUp(action, today));
  return { adviser, owner };
}
