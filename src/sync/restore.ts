import { sql } from 'kysely';
import { ENTITIES } from '@/core/records/entities';
import { RULES } from '@/core/sync/rules';
import { anyOf, insertRows, readCopies, type Writer } from '@/db/rows';
import type { Database } from '@/db/schema';
import { inBatches, sendOrHalve } from './batches';
import { UNTRIED, uploadFields } from './photos';
import { newestMark, readProgress, saveProgress } from './progress';
import { keyOf } from './rebase';
import type { Round } from './round';

/**
 * The server went back in time. The last version that it gave of each record is set aside to be
 * sent back, and the next pull starts from nothing. No row is removed.
 */
export function noteRestore({ logbook, account }: Round): Promise<void> {
  return logbook.write(async (writer) => {
    const edited = await writer.db.selectFrom('serverCopy').selectAll().execute();
    const bases = new Map(edited.map((base) => [keyOf(base), base]));
    for (const entity of ENTITIES) {
      if (RULES[entity].writes[account.role].length === 0) continue;
      const owed = (await readCopies(writer.db, entity))
        .map((copy) => ({ entity, recordId: copy.id, copy }))
        .map((row) => bases.get(keyOf(row)) ?? row)
        .filter(({ copy, recordId }) => copy && (entity !== 'user' || recordId === account.id))
        .map(({ recordId, copy }) => ({ entity, recordId, copy }));
      await insertRows(writer, 'owedCopy', owed);
    }
    await saveProgress(writer, { cursor: '', mark: '' });
  });
}

/** A lost photo comes back only with its file, from the phone that took it. */
async function uploadAgain({ db, changed }: Writer, ids: string[]): Promise<void> {
  const columns = sql.raw([...Object.keys(uploadFields.shape), 'fileName'].join());
  await sql`insert or ignore into photoUpload (${columns}) select ${columns} from photo
    where fileName is not null and id in ${anyOf(ids)}`.execute(db);
  changed.add('photoUpload');
}

/** What was refused for want of a record gets another try, now that records have come back. */
async function retryNotFound({ db, changed }: Writer): Promise<void> {
  const notFound = sql<boolean>`problem ->> 'code' = 'notFound'`;
  await db.updateTable('pendingChange').set({ problem: null }).where(notFound).execute();
  await db.updateTable('photoUpload').set(UNTRIED).where(notFound).execute();
  changed.add('pendingChange').add('photoUpload');
}

export const owesCopies = async (db: Database): Promise<boolean> =>
  !!(await db.selectFrom('owedCopy').select('position').limit(1).executeTakeFirst());

/** Sends back what a restored server may lack. */
export async function resend({ logbook, calls }: Round): Promise<void> {
  const owed = await logbook.db
    .selectFrom('owedCopy')
    .selectAll()
    // A copy goes ahead of any edit to its record, or the edit might lose to a remade one.
    .where(sql<boolean>`not isWaiting or recordId in (select recordId from pendingChange)`)
    .orderBy('position')
    .execute();
  type Owed = (typeof owed)[number];
  const positions = (rows: Owed[]) => anyOf(rows.map(({ position }) => position));

  async function settle(writer: Writer, batch: Owed[], missing: string[]): Promise<void> {
    const waiting = batch.filter(({ recordId }) => missing.includes(recordId));
    const placed = batch.filter((row) => !waiting.includes(row));
    await writer.db.deleteFrom('owedCopy').where('position', 'in', positions(placed)).execute();
    await writer.db
      .updateTable('owedCopy')
      .set({ isWaiting: true })
      .where('position', 'in', positions(waiting))
      .execute();
    if (placed.length > 0) await retryNotFound(writer);
    const lost = waiting.filter(({ entity, copy }) => entity === 'photo' && !copy.deletedAt);
    if (lost.length > 0)
      await uploadAgain(
        writer,
        lost.map(({ recordId }) => recordId),
      );
  }

  async function send(batch: Owed[]): Promise<void> {
    const copies = batch.map(({ entity, copy }) => ({ entity, payload: copy }));
    const { missing, mark } = await calls.resend(
      copies,
      newestMark(await readProgress(logbook.db)),
    );
    await logbook.write(async (writer) => {
      await settle(writer, batch, missing);
      await saveProgress(writer, { mark });
    });
  }

  for (const batch of inBatches(owed, ({ copy }) => [copy])) {
    await sendOrHalve(batch, send, (row) =>
      logbook.write((writer) => settle(writer, [row], [row.recordId])),
    );
  }
}

/** New records may be the ones that copies were waiting for. Gives whether any were waiting. */
export async function wakeOwedCopies({ logbook }: Round): Promise<boolean> {
  const woken = await logbook.write(({ db }) =>
    db.updateTable('owedCopy').set({ isWaiting: false }).returning('position').execute(),
  );
  return woken.length > 0;
}
