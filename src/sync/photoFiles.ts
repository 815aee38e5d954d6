import { sql } from 'kysely';
import { photoIdOf } from '@/core/photos';
import type { Logbook } from '@/db/logbook';
import { anyOf } from '@/db/rows';
import type { Database } from '@/db/schema';

type Folder = { names(): Promise<string[]>; remove(name: string): Promise<void> };

/**
 * Deletes the files of photos that were deleted, discarded or never saved. A new file is safe as
 * long as its id is written first: to the queue, or as the `photoId` of something in `scratch`.
 */
async function dropUnusedFiles(db: Database, folder: Folder): Promise<void> {
  const names = await folder.names();
  if (names.length === 0) return;
  const { rows } = await sql<{ id: string }>`select value as id from ${anyOf(names.map(photoIdOf))}
    except select id from photo where deletedAt is null
    except select id from photoUpload
    except select value ->> 'photoId' from scratch`.execute(db);
  const unused = new Set(rows.map(({ id }) => id));
  await Promise.all(names.filter((name) => unused.has(photoIdOf(name))).map(folder.remove));
}

export function watchPhotoFiles(logbook: Logbook, folder: Folder): void {
  logbook.onChange((tables) => {
    if (!tables.has('photo') && !tables.has('photoUpload')) return;
    // What cannot be deleted now is found again at the next change.
    dropUnusedFiles(logbook.db, folder).catch(() => {});
  });
}
