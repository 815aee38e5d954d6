import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readReviewed, type Reviewed } from './reads';

export const useReviewed = (visitId: string): UseQueryResult<Reviewed | null> =>
  useLocalQuery({
    key: ['review', visitId],
    tables: ['visit', 'purchaseItem', 'task', 'farm', 'plot'],
    read: (db) => readReviewed(db, visitId),
  });
