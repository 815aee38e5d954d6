import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Entity } from '@/core/records/entities';
import { mayHide, shownTo, type Actor } from '@/core/sync/permissions';
import type { Copy, Page } from '@/core/sync/protocol';
import { copyJson, type Head, type Writer } from '@/server/db/records';
import type { Db, Tables } from '@/server/db/tables';
import { cursorAt, readCursor, readHead, sealOf } from './history';
import { PARTY_COLUMNS, type RecordRow } from './tables';

/** A page ends at the first end of a transaction past either bound, so no action is split. */
const PAGE = { records: 2_000, bytes: 1_500_000 };

type Row = Pick<RecordRow, 'entity' | 'data' | 'stamps'>;

/** A record as it is sent to this person. */
export function sendable(head: Head, actor: Actor, entity: Entity, copy: Copy): Copy {
  if (entity === 'farm' && copy.ownerId) return { ...copy, seal: sealOf(head, copy) };
  return shownTo(actor, entity, copy);
}

const own = ({ id, role }: Actor): Expression<SqlBool> =>
  sql`${sql.ref(PARTY_COLUMNS[role].own)} = ${id}`;

/** The people who share a farm with the actor. Literals let SQLite use the partial indexes. */
const counterparts = ({ id, role }: Actor): Expression<SqlBool> =>
  sql`entity = 'user' and exists (select 1 from records as farm where farm.entity = 'farm'
    and ${sql.ref(`farm.${PARTY_COLUMNS[role].own}`)} = ${id}
    and ${sql.ref(`farm.${PARTY_COLUMNS[role].other}`)} = records.id)`;

/** Where a page must end, or null if all the rest fits. */
async function pageEnd(db: Db, actor: Actor, since: number): Promise<number | null> {
  const outline = await db
    .selectFrom('records')
    .select(['seq', sql<number>`octet_length(data)`.as('bytes')])
    .where(own(actor))
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(PAGE.records)
    .execute();
  let total = 0;
  const full = outline.find(({ bytes }) => (total += bytes) > PAGE.bytes);
  return (full ?? outline[PAGE.records - 1])?.seq ?? null;
}

/** One statement, and so one moment in the database's history. */
function visibleRows(
  db: Db,
  actor: Actor,
  since: number,
  end: number | null,
): SelectQueryBuilder<Tables, 'records', Row> {
  const range = db
    .selectFrom('records')
    .select(['entity', 'data', 'stamps'])
    .where('seq', '>', since)
    .where('seq', '<=', end ?? Number.MAX_SAFE_INTEGER);
  return range.where(own(actor)).unionAll(range.where(counterparts(actor)));
}

/** `Page['records']` as JSON. Most records are sent as they are stored, without being parsed. */
function recordsJson(head: Head, actor: Actor, rows: Row[]): string {
  const groups: Partial<Record<Entity, string[]>> = {};
  for (const row of rows) {
    const { entity } = row;
    const stored = copyJson(row);
    (groups[entity] ??= []).push(
      entity === 'farm' || mayHide(actor, entity)
        ? JSON.stringify(sendable(head, actor, entity, JSON.parse(stored)))
        : stored,
    );
  }
  return `{${Object.entries(groups).map(([entity, copies]) => `"${entity}":[${copies}]`)}}`;
}

/** Gives the records as JSON. */
export async function readPage(
  db: Db,
  actor: Actor,
  cursors: { since?: string; mark?: string },
): Promise<Pick<Page, 'cursor' | 'more'> & { records: string }> {
  const head = await readHead(db);
  await readCursor(db, head, 'mark', cursors.mark);
  const since = await readCursor(db, head, 'since', cursors.since);
  const end = await pageEnd(db, actor, since);
  return {
    records: recordsJson(head, actor, await visibleRows(db, actor, since, end).execute()),
    // What another process has committed since the head was read comes again with the next pull.
    cursor: cursorAt(head, Math.min(end ?? head.seq, head.seq)),
    more: end !== null,
  };
}

/** Whether a pull from this cursor would bring anything. */
export async function hasNews(
  { db, head }: Writer,
  actor: Actor,
  cursor: string,
): Promise<boolean> {
  const since = await readCursor(db, head, 'since', cursor);
  return !!(await visibleRows(db, actor, since, null).limit(1).executeTakeFirst());
}

/** All that this person can see, unpaged. */
export async function readEverything(db: Db, actor: Actor): Promise<Page['records']> {
  const rows = await visibleRows(db, actor, 0, null).execute();
  return JSON.parse(recordsJson(await readHead(db), actor, rows));
}
