import { sql } from 'kysely';
import { ApiError, isRefusal } from '@/api/failures';
import { toInstant } from '@/core/days';
import { SCHEMAS, type NewRecord } from '@/core/records/entities';
import { parseOrRefuse } from '@/core/sync/validate';
import { readKey, writeKey } from '@/db/keyed';
import type { Logbook } from '@/db/logbook';
import { anyOf, readCopies, type Writer } from '@/db/rows';
import type { Database, PhotoUpload } from '@/db/schema';
import type { Round } from './round';

/** The wait before each retry. After the last, the photo has failed. */
const RETRY_MS = [3_000, 10_000, 30_000];

export const uploadFields = SCHEMAS.photo.pick({
  id: true,
  farmId: true,
  placeId: true,
  tags: true,
  note: true,
  takenAt: true,
});

export type NewPhoto = Pick<NewRecord<'photo'>, 'id' | 'farmId' | 'placeId' | 'tags' | 'note'> & {
  fileName: string;
};

/** A stored file as the platform's FormData takes it: a Blob, or `{ uri, name, type }`. */
export type ReadPhoto = (
  fileName: string,
) => Promise<Blob | { uri: string; name: string; type: string }>;

export const UNTRIED = {
  uploadState: 'queued',
  attempts: 0,
  retryAt: null,
  problem: null,
} as const;

/** Gives the photo's id. Queueing the same id again changes nothing. */
export async function queuePhoto(logbook: Logbook, photo: NewPhoto): Promise<string> {
  const { id = logbook.newId(), fileName } = photo;
  const fields = parseOrRefuse(uploadFields, { ...photo, id, takenAt: toInstant(logbook.now()) });
  await logbook.write(async ({ db, changed }) => {
    await db
      .insertInto('photoUpload')
      .orIgnore()
      .values({ ...fields, fileName, ...UNTRIED })
      .execute();
    changed.add('photoUpload');
  });
  return fields.id;
}

function updateUpload(logbook: Logbook, id: string, news: Partial<PhotoUpload>): Promise<void> {
  return logbook.write(async ({ db, changed }) => {
    await db.updateTable('photoUpload').set(news).where('id', '=', id).execute();
    changed.add('photoUpload');
  });
}

export const retryPhoto = (logbook: Logbook, id: string): Promise<void> =>
  updateUpload(logbook, id, UNTRIED);

/** Its upload may be under way or may have arrived, so the id is noted for `removeDiscarded`. */
export function discardPhoto(logbook: Logbook, id: string): Promise<void> {
  return logbook.write(async (writer) => {
    await writer.db.deleteFrom('photoUpload').where('id', '=', id).execute();
    writer.changed.add('photoUpload');
    await writeKey(writer, 'meta', DISCARDED, [...(await readDiscarded(writer.db)), id]);
  });
}

const DISCARDED = 'discardedPhotos';

const readDiscarded = async (db: Database): Promise<string[]> =>
  (await readKey<string[]>(db, 'meta', DISCARDED)) ?? [];

/** Deletes the discarded photos that reached the server all the same. */
export async function removeDiscarded(logbook: Logbook): Promise<void> {
  for (const { id } of await readCopies(logbook.db, 'photo', await readDiscarded(logbook.db))) {
    await logbook.act((action) => action.remove('photo', id));
    await logbook.write(async (writer) => {
      const others = (await readDiscarded(writer.db)).filter((other) => other !== id);
      await writeKey(writer, 'meta', DISCARDED, others);
    });
  }
}

/** An upload leaves the queue in the transaction that brings its record, so it is always shown. */
export async function finishUploads(writer: Writer, photos: { id: string }[]): Promise<void> {
  const ids = anyOf(photos.map(({ id }) => id));
  await sql`update photo set fileName = upload.fileName from photoUpload as upload
    where upload.id = photo.id and upload.id in ${ids}`.execute(writer.db);
  const finished = await writer.db
    .deleteFrom('photoUpload')
    .where('id', 'in', ids)
    .returning('id')
    .execute();
  if (finished.length > 0) writer.changed.add('photoUpload').add('photo');
}

/** The queued photos whose farm and place the server has, oldest first. */
export async function readyUploads({ db }: Logbook): Promise<PhotoUpload[]> {
  return db
    .selectFrom('photoUpload')
    .selectAll()
    .where('uploadState', '=', 'queued')
    .where(
      sql<boolean>`not exists (select 1 from serverCopy
        where copy is null and recordId in (farmId, placeId))`,
    )
    .orderBy('takenAt')
    .execute();
}

async function formOf(photo: PhotoUpload, readPhoto: ReadPhoto): Promise<FormData> {
  const form = new FormData();
  for (const field of ['id', 'farmId', 'placeId', 'note', 'takenAt'] as const) {
    if (photo[field]) form.append(field, photo[field]);
  }
  form.append('tags', JSON.stringify(photo.tags));
  form.append('file', (await readPhoto(photo.fileName)) as Blob);
  return form;
}

/** Called only right after a pull has worked, so that having no signal spends no retries. */
export async function upload(
  { logbook, calls, signal, onFault }: Round,
  photo: PhotoUpload,
  readPhoto: ReadPhoto,
): Promise<void> {
  try {
    await calls.upload(await formOf(photo, readPhoto));
  } catch (error) {
    const failure = error instanceof ApiError ? error : null;
    if (failure?.kind === 'sessionEnded' || signal.aborted) throw error;
    if (failure?.kind !== 'unreachable') onFault(error);
    const isRefused = failure?.kind === 'refused' && isRefusal(failure.status);
    const wait = isRefused ? undefined : RETRY_MS[photo.attempts];
    await updateUpload(logbook, photo.id, {
      uploadState: wait ? 'queued' : 'failed',
      attempts: photo.attempts + 1,
      retryAt: wait ? toInstant(logbook.now() + wait) : null,
      problem: failure?.problem ?? null,
    });
  }
}
