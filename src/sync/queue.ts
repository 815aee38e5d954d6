import { sql } from 'kysely';
import { groupBy, type NonEmpty } from '@/core/lists';
import type { Problem } from '@/core/problems';
import type { Entity } from '@/core/records/entities';
import type { Copy } from '@/core/sync/protocol';
import { REFERENCES } from '@/core/sync/rules';
import type { Logbook } from '@/db/logbook';
import { readCopies } from '@/db/rows';
import type { Database, Queued, TableName } from '@/db/schema';
import { dequeue } from './rebase';

/** The tables that this file's reads depend on. */
export const QUEUE_TABLES: TableName[] = ['pendingChange', 'photoUpload', 'scratch'];

/** The changes of one action, in order. */
export type QueuedAction = NonEmpty<Queued>;

export type FailedItem = {
  actionId: string;
  problem: Problem;
  /** `payload` is what was written, and `record` the whole record as this phone shows it. */
  changes: { entity: Entity; isCreate: boolean; payload: Copy; record: Copy | undefined }[];
  /** How many later actions need a record that this one makes. They are discarded with it. */
  waiting: number;
};

export async function readActions(db: Database): Promise<QueuedAction[]> {
  const changes = await db.selectFrom('pendingChange').selectAll().orderBy('position').execute();
  return groupBy(changes, ({ actionId }) => actionId);
}

/** The actions that need, directly or through each other, a record that a stuck one makes. */
export function dependentsOf(stuck: QueuedAction[], all: QueuedAction[]): Set<QueuedAction> {
  const unmade = new Set<unknown>();
  const dependents = new Set<QueuedAction>();
  if (stuck.length === 0) return dependents;
  for (const action of all) {
    if (action.some(({ payload }) => REFERENCES.some((field) => unmade.has(payload[field])))) {
      dependents.add(action);
    } else if (!stuck.includes(action)) continue;
    for (const { isCreate, recordId } of action) if (isCreate) unmade.add(recordId);
  }
  return dependents;
}

/** Records with unsent changes, and photos not yet uploaded. */
export async function pendingCount(db: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`select
    (select count(distinct recordId) from pendingChange) + (select count(*) from photoUpload)
    as count`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Whether this phone holds anything that exists nowhere else. */
export async function hasUnsentWork(db: Database): Promise<boolean> {
  const { rows } = await sql`select 1 from pendingChange union all select 1 from photoUpload
    union all select 1 from scratch union all select 1 from owedCopy where not isWaiting
    limit 1`.execute(db);
  return rows.length > 0;
}

export async function failedItems(db: Database): Promise<FailedItem[]> {
  const actions = await readActions(db);
  const items: FailedItem[] = [];
  for (const action of actions) {
    const [{ actionId, problem }] = action;
    if (!problem) continue;
    const changes = await Promise.all(
      action.map(async ({ entity, recordId, isCreate, payload }) => {
        const [record] = await readCopies(db, entity, [recordId]);
        return { entity, isCreate, payload, record };
      }),
    );
    items.push({ actionId, problem, changes, waiting: dependentsOf([action], actions).size });
  }
  return items;
}

export function retryAction(logbook: Logbook, actionId: string): Promise<void> {
  return logbook.write(async ({ db, changed }) => {
    await db
      .updateTable('pendingChange')
      .set({ problem: null })
      .where('actionId', '=', actionId)
      .execute();
    changed.add('pendingChange');
  });
}

/** Gives up a failed action. Its records return to what the server has. */
export function discardAction(logbook: Logbook, actionId: string): Promise<void> {
  return logbook.write(async (writer) => {
    const actions = await readActions(writer.db);
    const failed = actions.filter(([first]) => first.actionId === actionId && first.problem);
    await dequeue(writer, [...failed, ...dependentsOf(failed, actions)].flat(), (base) => base);
  });
}
