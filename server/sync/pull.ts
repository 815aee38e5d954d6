import { sql, type Expression, type SqlBool } from 'kysely';
import type { Entity } from '@/core/records/entities';
import { shownTo, type Actor } from '@/core/sync/permissions';
import type { Copy, Page } from '@/core/sync/protocol';
import type { Db } from '@/server/db/tables';
import { cursorAt, readCursor, readHead, sealOf } from './history';
import { toStored, type Head, type Stored } from './store';
import { PARTY_COLUMNS, type RecordRow } from './tables';

/** A page ends at the first end of a transaction past either bound, so no action is split. */
const PAGE = { records: 2_000, bytes: 1_500_000 };

export function toCopy({ record, stamps }: Stored): Copy {
  return stamps.created ? { ...record, stamps } : record;
}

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
function readRows(db: Db, actor: Actor, since: number, end: number | null): Promise<RecordRow[]> {
  const range = db
    .selectFrom('records')
    .selectAll()
    .where('seq', '>', since)
    .where('seq', '<=', end ?? Number.MAX_SAFE_INTEGER);
  return range
    .where(own(actor))
    .unionAll(range.where(counterparts(actor)))
    .execute();
}

function group(head: Head, actor: Actor, rows: RecordRow[]): Page['records'] {
  const records: Page['records'] = {};
  for (const row of rows) {
    (records[row.entity] ??= []).push(sendable(head, actor, row.entity, toCopy(toStored(row))));
  }
  return records;
}

export async function readPage(
  db: Db,
  actor: Actor,
  cursors: { since?: string; mark?: string },
): Promise<Pick<Page, 'records' | 'cursor' | 'more'>> {
  const head = await readHead(db);
  await readCursor(db, head, cursors.mark);
  const since = await readCursor(db, head, cursors.since);
  const end = await pageEnd(db, actor, since);
  return {
    records: group(head, actor, await readRows(db, actor, since, end)),
    // What another process has committed since the head was read comes again with the next pull.
    cursor: cursorAt(head, Math.min(end ?? head.seq, head.seq)),
    more: end !== null,
  };
}

/** All that this person can see, unpaged. */
export async function readEverything(db: Db, actor: Actor): Promise<Page['records']> {
  return group(await readHead(db), actor, await readRows(db, actor, 0, null));
}
