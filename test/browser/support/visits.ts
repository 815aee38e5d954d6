import type { Page } from '@playwright/test';
import { plusDays, toDate, toDay } from '@/core/days';
import type { Section } from '@/core/records/draft';
import { planVisit } from '@/features/visits/actions';
import type { Person, World } from '@/test/support/world';

export const today = () => toDay(new Date());

/** The day so many days from now, as "Jan 21". */
export const dayAfter = (days: number) =>
  toDate(plusDays(today(), days)).toLocaleDateString('en-US', { month: 'short', day: 'numeric' });

/** An adviser and an owner, with a visit planned at their farm. */
export async function plannedVisit(world: World, scheduledFor = today()) {
  const pair = await world.pair();
  const plan = { farmId: pair.farm.id, scheduledFor };
  return { ...pair, visit: await pair.adviser.act((action) => planVisit(action, plan)) };
}

/** The lines of one section of Visit Review. */
export const rowsIn = (page: Page, section: Section) =>
  page.getByTestId(`row-${section}`).filter({ visible: true });

/** The records that a person holds and that are not deleted. */
export const live = async (person: Person, table: 'task' | 'purchaseItem' | 'visit') =>
  (await person.db()).selectFrom(table).selectAll().where('deletedAt', 'is', null).execute();
