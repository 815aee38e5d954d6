import type { Visit } from '@/core/records/entities';
import type { Database } from '@/db/schema';

const SHOWN = [
  'farmId',
  'placeId',
  'scheduledFor',
  'status',
  'rescheduledTo',
  'structuring',
  'transcript',
] as const;

export type ShownVisit = Pick<Visit, 'id' | (typeof SHOWN)[number]> & { farmName: string };

export const readVisit = async (db: Database, id: string): Promise<ShownVisit | null> =>
  (await db
    .selectFrom('visit')
    .innerJoin('farm', 'farm.id', 'visit.farmId')
    .select([...SHOWN, 'visit.id', 'farm.name as farmName'])
    .where('visit.id', '=', id)
    .where('visit.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .executeTakeFirst()) ?? null;
