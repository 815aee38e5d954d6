import { anyOf } from '@/db/rows';
import type { Database, PhotoUpload } from '@/db/schema';
import { failedItems, pendingCount, type FailedItem } from '@/sync/queue';

export type FailedUpload = Pick<PhotoUpload, 'id' | 'note' | 'takenAt' | 'problem'>;

/** What this phone has not yet handed to the server. */
export type Outbox = {
  /** It includes what has failed. */
  pending: number;
  refused: (FailedItem & { farmName?: string })[];
  uploads: FailedUpload[];
};

const farmIdOf = ({ changes }: FailedItem): string => String(changes[0]?.record?.farmId);

export async function readOutbox(db: Database): Promise<Outbox> {
  const pending = await pendingCount(db);
  if (pending === 0) return { pending, refused: [], uploads: [] };
  const items = await failedItems(db);
  const farms = await db
    .selectFrom('farm')
    .select(['id', 'name'])
    .where('id', 'in', anyOf(items.map(farmIdOf)))
    .execute();
  const uploads = await db
    .selectFrom('photoUpload')
    .select(['id', 'note', 'takenAt', 'problem'])
    .where('uploadState', '=', 'failed')
    .orderBy('takenAt')
    .execute();
  const refused = items.map((item) => ({
    ...item,
    farmName: farms.find(({ id }) => id === farmIdOf(item))?.name,
  }));
  return { pending, refused, uploads };
}
