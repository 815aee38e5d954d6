import type { UseQueryResult } from '@tanstack/react-query';
import type { Visit } from '@/core/records/entities';
import { useLocalQuery } from '@/hooks/useLocalQuery';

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

export const useVisit = (id: string): UseQueryResult<ShownVisit | null> =>
  useLocalQuery({
    key: ['adviserVisit', id],
    tables: ['visit', 'farm'],
    read: async (db) =>
      (await db
        .selectFrom('visit')
        .innerJoin('farm', 'farm.id', 'visit.farmId')
        .select([...SHOWN, 'visit.id', 'farm.name as farmName'])
        .where('visit.id', '=', id)
        .where('visit.deletedAt', 'is', null)
        .where('farm.deletedAt', 'is', null)
        .executeTakeFirst()) ?? null,
  });
