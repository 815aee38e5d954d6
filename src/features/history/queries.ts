import type { UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/core/days';
import { useRole } from '@/features/shell/components/RoleGate';
import { useLocalList, useLocalQuery, type LocalList } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import {
  readHistory,
  readNextVisit,
  readReport,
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

export const useReport = (visitId: string): UseQueryResult<Report | null> =>
  useLocalQuery({
    key: ['visitReport', visitId],
    tables: ['visit', 'purchaseItem', 'task', 'farm', 'user', 'plot', 'storehouse'],
    read: (db) => readReport(db, visitId),
  });
