import { ENTITIES, type Entity } from '@/core/records/entities';
import { merge, overwrite } from '@/core/sync/merge';
import type { Copy } from '@/core/sync/protocol';
import { anyOf, insertRows, saveCopies, type Writer } from '@/db/rows';
import type { Database, Queued, Tables } from '@/db/schema';

// A row on the phone is always the server's version with the pending changes laid over it.

export type ServerCopy = Tables['serverCopy'];

export const keyOf = ({ entity, recordId }: { entity: Entity; recordId: string }): string =>
  `${entity}/${recordId}`;

export function layOver(base: Copy | null, change: Queued): Copy | null {
  if (change.isCreate) return base ?? change.payload;
  if (!base || base.deletedAt) return base;
  const { id, updatedAt, ...fields } = change.payload;
  // A waiting edit always shows. A refused one gives way to later edits.
  return (change.problem ? merge : overwrite)(base, fields, updatedAt);
}

async function readServerCopies(
  db: Database,
  recordIds: string[],
): Promise<Map<string, ServerCopy>> {
  const rows = await db
    .selectFrom('serverCopy')
    .selectAll()
    .where('recordId', 'in', anyOf(recordIds))
    .execute();
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Takes these as the server's versions, and makes each row anew from what is still pending. */
export async function rebase(writer: Writer, bases: ServerCopy[]): Promise<void> {
  if (bases.length === 0) return;
  const { db, changed } = writer;
  const ids = anyOf(bases.map(({ recordId }) => recordId));
  const pending = await db
    .selectFrom('pendingChange')
    .selectAll()
    .where('recordId', 'in', ids)
    .orderBy('position')
    .execute();

  const shown = new Map(bases.map((base) => [keyOf(base), { ...base }]));
  for (const change of pending) {
    const row = shown.get(keyOf(change));
    if (row) row.copy = layOver(row.copy, change);
  }

  const stillPending = new Set(pending.map(keyOf));
  await db.deleteFrom('serverCopy').where('recordId', 'in', ids).execute();
  await insertRows(
    writer,
    'serverCopy',
    bases.filter((base) => stillPending.has(keyOf(base))),
  );

  for (const entity of ENTITIES) {
    const rows = [...shown.values()].filter((row) => row.entity === entity);
    await saveCopies(
      writer,
      entity,
      rows.flatMap(({ copy }) => copy ?? []),
    );
    const gone = rows.filter(({ copy }) => !copy).map(({ recordId }) => recordId);
    if (gone.length === 0) continue;
    await db.deleteFrom(entity).where('id', 'in', anyOf(gone)).execute();
    changed.add(entity);
  }
}

/**
 * Takes changes out of the queue. `outcome` gives the server's version after each one. `asShown`
 * names the records whose changes here all applied just as this phone shows them.
 */
export async function dequeue(
  writer: Writer,
  changes: Queued[],
  outcome: (base: Copy | null, change: Queued) => Copy | null,
  asShown: string[] = [],
): Promise<void> {
  const { db, changed } = writer;
  await db
    .deleteFrom('pendingChange')
    .where('position', 'in', anyOf(changes.map(({ position }) => position)))
    .execute();
  changed.add('pendingChange');
  // With nothing more pending, such a row is the server's version already.
  await db
    .deleteFrom('serverCopy')
    .where('recordId', 'in', anyOf(asShown))
    .where('recordId', 'not in', db.selectFrom('pendingChange').select('recordId'))
    .execute();
  const bases = await readServerCopies(
    db,
    changes.map(({ recordId }) => recordId),
  );
  for (const change of changes) {
    const base = bases.get(keyOf(change));
    if (base) base.copy = outcome(base.copy, change);
  }
  await rebase(writer, [...bases.values()]);
}
