import { createHmac, randomBytes } from 'node:crypto';
import { ProblemError } from '@/core/problems';
import type { Fields } from '@/core/sync/protocol';
import { write, type Head } from '@/server/db/records';
import type { Db } from '@/server/db/tables';

// A cursor is an epoch and a sequence number. Each start of a server opens a new epoch, so after a
// restore the numbers that are used a second time belong to another epoch, and no phone is fooled.

export const cursorAt = ({ epoch }: Head, seq: number): string => `${epoch}.${seq}`;

export const readHead = (db: Db): Promise<Head> =>
  db.selectFrom('counter').selectAll().executeTakeFirstOrThrow();

export function openEpoch(database: Db): Promise<void> {
  return write(database, async ({ db, head: { epoch, seq } }) => {
    await db
      .insertInto('pastEpochs')
      .values({ epoch, lastSeq: seq - 1 })
      .execute();
    await db
      .updateTable('counter')
      .set({ epoch: randomBytes(8).toString('hex') })
      .execute();
  });
}

/** The cursor's sequence number. One that is not in this database's history is refused. */
export async function readCursor(
  db: Db,
  head: Head,
  field: 'since' | 'mark',
  cursor?: string,
): Promise<number> {
  if (!cursor) return 0;
  const [, epoch, seq] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!epoch) throw new ProblemError({ code: 'invalid', field });
  const past = db.selectFrom('pastEpochs').select('lastSeq').where('epoch', '=', epoch);
  const lastSeq = epoch === head.epoch ? head.seq : (await past.executeTakeFirst())?.lastSeq;
  if (Number(seq) > (lastSeq ?? -1)) throw new ProblemError({ code: 'serverRestored' });
  return Number(seq);
}

/** Lets a phone prove, to a server that has forgotten, that it linked these two people. */
export const sealOf = ({ secret }: Head, { id, ownerId, adviserId }: Fields): string =>
  createHmac('sha256', secret).update(`${id} ${ownerId} ${adviserId}`).digest('hex').slice(0, 32);
