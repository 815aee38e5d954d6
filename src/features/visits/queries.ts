import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readVisit, type ShownVisit } from './reads';

export const useVisit = (id: string): UseQueryResult<ShownVisit | null> =>
  useLocalQuery({
    key: ['adviserVisit', id],
    tables: ['visit', 'farm'],
    read: (db) => readVisit(db, id),
  });
