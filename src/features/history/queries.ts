import type { UseQueryResult } from '@tanstack/react-query';
import { useRole } from '@/auth/store';
import type { Day } from '@/core/days';
import { useLocalList, useLocalQuery, type LocalList } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import {
  readHistory,
  readNextVisit,
  readVisitReport,
  type HistoryScope,
  type PastVisit,
  type Report,
} from './reads';

/** The visits to a farm or a place. An owner gets the confirmed ones, an adviser all. */
export function useVisitHistory(scope: HistoryScope, search = ''): LocalList<PastVisit> {
  const confirmedOnly = useRole() === 'owner';
  return useLocalList({
    key: ['visitHistory', scope, search],
    tables: ['visit', 'purchaseItem', 'task', 'user'],
    read: (db, limit) => readHistory(db, { scope, search, confirmedOnly, limit }),
  });
}

export function useNextVisit(farmId: string): Day | null | undefined {
  const today = useToday();
  return useLocalQuery({
    key: ['nextVisit', farmId, today],
    tables: ['visit'],
    read: (db) => readNextVisit(db, farmId, today),
  }).data;
}

export const useVisitReport = (visitId: string): UseQueryResult<Report | null> =>
  useLocalQuery({
    key: ['visitReport', visitId],
    tables: ['visit', 'purchaseItem', 'task', 'farm', 'user', 'plot', 'storehouse'],
    read: (db) => readVisitReport(db, visitId),
  });
