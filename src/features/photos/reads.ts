import { sql, type RawBuilder } from 'kysely';
import type { Problem } from '@/core/problems';
import type { Photo } from '@/core/records/entities';
import type { Database } from '@/db/schema';

/** A photo from the server, or one that is still on its way there. */
export type ListedPhoto = Pick<Photo, 'id' | 'farmId' | 'placeId' | 'tags' | 'note' | 'takenAt'> & {
  uploadState: 'queued' | 'uploaded' | 'failed';
  /** Null until it is uploaded. */
  uploaderId: string | null;
  problem: Problem | null;
};

export type PhotoDetail = ListedPhoto & { uploaderName: string | null };

const COLUMNS = sql`id, farmId, placeId, tags, note, takenAt`;

/** A photo that a restored server has lost is in both tables, and counts as not uploaded. */
const photosWhere = (chosen: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  select ${COLUMNS}, uploadState, null as uploaderId, problem from photoUpload where ${chosen}
  union all
  select ${COLUMNS}, 'uploaded', uploaderId, null from photo
  where ${chosen} and deletedAt is null and id not in (select id from photoUpload)`;

export type Album = { farmId: string; placeId?: string };

/** Newest first. */
export async function readPhotos(
  db: Database,
  { farmId, placeId }: Album,
  limit: number,
): Promise<ListedPhoto[]> {
  const chosen = placeId ? sql`placeId = ${placeId}` : sql`farmId = ${farmId}`;
  const query = sql<ListedPhoto>`${photosWhere(chosen)} order by takenAt desc, id limit ${limit}`;
  return (await query.execute(db)).rows;
}

export async function readPhoto(db: Database, id: string): Promise<PhotoDetail | null> {
  const { rows } = await sql<PhotoDetail>`
    select *, (select name from user where user.id = uploaderId) as uploaderName
    from (${photosWhere(sql`id = ${id}`)})`.execute(db);
  return rows[0] ?? null;
}
