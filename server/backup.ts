import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { PHOTO_SIZES } from '@/core/photos';
import type { Photo } from '@/core/records/entities';
import { copyDatabase, listTables } from './db/copy';
import { openSqlite, sqliteFile } from './db/open';
import type { Db } from './db/tables';
import { diskStore, renameDurably, type FileStore } from './photos/files';
import { fileName } from './photos/photos';
import type { Services } from './services';

// A backup is a data folder, a SQLite file and photos, whatever the server itself runs on.

export type PhotoCount = { copied: number; missing: number };

async function copyPhotos(db: Db, from: FileStore, to: FileStore): Promise<PhotoCount> {
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where('entity', '=', 'photo')
    .execute();
  const count = { copied: 0, missing: 0 };
  for (const { data } of rows) {
    const photo: Photo = JSON.parse(data);
    if (photo.deletedAt) continue;
    const found = await Promise.all(
      PHOTO_SIZES.map(async (size) => {
        const bytes = await from.get(fileName(photo, size));
        if (bytes) await to.put(fileName(photo, size), bytes);
        return bytes;
      }),
    );
    count[found.every(Boolean) ? 'copied' : 'missing']++;
  }
  return count;
}

async function withScratchFolder<Result>(
  prefix: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(dirname(prefix), { recursive: true });
  const folder = await mkdtemp(`${prefix}.partial-`);
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

async function withSqlite<Result>(
  folder: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = await openSqlite(sqliteFile(folder));
  return work(db).finally(() => db.destroy());
}

/** Safe while the server runs. The folder appears only once it is complete. */
export async function backUp({ db, files }: Services, folder: string): Promise<PhotoCount> {
  if (existsSync(folder)) throw new Error(`${folder} already exists. Name a new folder.`);
  return withScratchFolder(resolve(folder), async (scratch) => {
    const count = await withSqlite(scratch, async (backup) => {
      await copyDatabase(db, backup, await listTables(backup));
      return copyPhotos(backup, files, diskStore(scratch));
    });
    await renameDurably(scratch, folder);
    return count;
  });
}

export async function restore(
  { db, files, settings }: Services,
  folder: string,
  { replace }: { replace?: boolean },
): Promise<PhotoCount> {
  if (!existsSync(sqliteFile(folder))) throw new Error(`${folder} is not a backup.`);
  if (existsSync(`${sqliteFile(folder)}-wal`)) {
    throw new Error(`${folder} is a server's data folder. Back it up, and restore the backup.`);
  }
  if (!replace && (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst())) {
    throw new Error('The database has accounts. Add --replace to put the backup in their place.');
  }
  // Opening an older backup migrates it, so a copy is opened.
  return withScratchFolder(join(settings.DATA_DIR, 'restore'), async (scratch) => {
    await copyFile(sqliteFile(folder), sqliteFile(scratch));
    return withSqlite(scratch, async (backup) => {
      const count = await copyPhotos(backup, diskStore(folder), files);
      await copyDatabase(backup, db, await listTables(backup));
      return count;
    });
  });
}
