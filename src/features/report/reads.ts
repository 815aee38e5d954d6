import type { Day } from '@/core/days';
import type { PurchaseItem, Task, Visit } from '@/core/records/entities';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';
import { readWeek, type RouteStop } from '@/features/route/reads';

export type Findings = Pick<Visit, 'diagnosis' | 'recommendations'> & {
  purchases: Pick<PurchaseItem, 'product' | 'quantity' | 'unit' | 'boughtAt'>[];
  tasks: Pick<Task, 'title' | 'dueDate' | 'recurrence' | 'status' | 'reason'>[];
};

/** Only a confirmed visit has findings: a draft is nobody else's to read. */
export type ReportedVisit = RouteStop & { findings?: Findings };

export async function readReportedWeek(db: Database, monday: Day): Promise<ReportedVisit[]> {
  const stops = await readWeek(db, monday);
  const done = anyOf(stops.filter(({ status }) => status === 'done').map(({ id }) => id));
  const [visits, purchases, tasks] = await Promise.all([
    db
      .selectFrom('visit')
      .select(['id', 'diagnosis', 'recommendations'])
      .where('id', 'in', done)
      .execute(),
    db
      .selectFrom('purchaseItem')
      .select(['visitId', 'product', 'quantity', 'unit', 'boughtAt'])
      .where('visitId', 'in', done)
      .where('deletedAt', 'is', null)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('task')
      .select(['visitId', 'title', 'dueDate', 'recurrence', 'status', 'reason'])
      .where('visitId', 'in', done)
      // A repeating task stands once, as it was set.
      .where('previousId', 'is', null)
      .where('deletedAt', 'is', null)
      .orderBy('dueDate')
      .orderBy('title')
      .execute(),
  ]);
  return stops.map((stop) => {
    const visit = visits.find(({ id }) => id === stop.id);
    const own = (row: { visitId: string | null }): boolean => row.visitId === stop.id;
    const findings = visit && {
      ...visit,
      purchases: purchases.filter(own),
      tasks: tasks.filter(own),
    };
    return { ...stop, findings };
  });
}
