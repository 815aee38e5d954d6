import { randomUUID } from 'node:crypto';
import { toInstant } from '@/core/days';
import { PHOTO_SIZES, photoPath, type PhotoSize } from '@/core/photos';
import { ProblemError } from '@/core/problems';
import type { Photo } from '@/core/records/entities';
import type { Caller } from '@/server/accounts/sessions';
import type { Db } from '@/server/db/tables';
import type { Services } from '@/server/services';
import { load, write, type Stored } from '@/server/db/records';
import type { FileStore } from './files';
import { prepareImages } from './images';
import type { Upload } from './upload';

export type PhotoKey = Pick<Photo, 'id' | 'farmId'>;

/** The farm is part of the name, so that a forged id can never overwrite another farm's file. */
export const fileName = ({ farmId, id }: PhotoKey, size: PhotoSize): string =>
  `${farmId}.${id}.${size}.jpg`;

/** Another farm's record is "not found", so that ids cannot be probed. */
async function loadVisible<E extends 'farm' | 'photo'>(
  db: Db,
  caller: Caller,
  entity: E,
  id: string,
): Promise<Stored<E>> {
  const stored = await load(db, entity, id);
  if (stored && [stored.ownerId, stored.adviserId].includes(caller.id)) return stored;
  throw new ProblemError({ code: 'notFound', field: entity === 'farm' ? 'farmId' : 'id' });
}

/** Checks the photo's ids. Gives the farm to add it to, or null when it is there already. */
async function admit(db: Db, caller: Caller, photo: Photo): Promise<Stored<'farm'> | null> {
  const farm = await loadVisible(db, caller, 'farm', photo.farmId);
  const find = (id: string) =>
    db.selectFrom('records').select(['entity', 'farmId']).where('id', '=', id).executeTakeFirst();

  const existing = await find(photo.id);
  if (existing?.entity === 'photo' && existing.farmId === photo.farmId) return null;
  if (existing) throw new ProblemError({ code: 'notAllowed', field: 'id' });

  if (photo.placeId) {
    const place = await find(photo.placeId);
    if (place?.farmId !== photo.farmId || !['plot', 'storehouse'].includes(place.entity)) {
      throw new ProblemError({ code: 'notFound', field: 'placeId' });
    }
  }
  return farm;
}

/** Gives the photo's `remoteUrl`. Sending the same id again changes nothing. */
export async function addPhoto(
  { db, files, clock }: Services,
  caller: Caller,
  { file, id = randomUUID(), takenAt, ...fields }: Upload,
): Promise<string> {
  const now = toInstant(clock());
  const photo: Photo = {
    ...fields,
    id,
    uploaderId: caller.id,
    remoteUrl: photoPath(id, 'full'),
    takenAt: takenAt && takenAt < now ? takenAt : now,
    updatedAt: now,
    deletedAt: null,
  };
  if (!(await admit(db, caller, photo))) return photo.remoteUrl;

  // Files first: a crash may leave a file with no record, but never a record with no file.
  const images = await prepareImages(file);
  await Promise.all(PHOTO_SIZES.map((size) => files.put(fileName(photo, size), images[size])));
  await write(db, async (writer) => {
    const farm = await admit(writer.db, caller, photo);
    if (farm) await writer.save({ ...farm, entity: 'photo', record: photo, stamps: {} });
  });
  return photo.remoteUrl;
}

export async function readPhoto(
  { db, files }: Services,
  caller: Caller,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const { record } = await loadVisible(db, caller, 'photo', id);
  const bytes = !record.deletedAt && (await files.get(fileName(record, size)));
  if (!bytes) throw new ProblemError({ code: 'notFound', field: 'id' });
  return bytes;
}

export async function removePhotoFiles(files: FileStore, photo: PhotoKey): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => files.remove(fileName(photo, size))));
}
