import type { UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/core/days';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readWeek, type RouteStop } from './reads';

export const useWeek = (monday: Day): UseQueryResult<RouteStop[]> =>
  useLocalQuery({
    key: ['routeWeek', monday],
    tables: ['visit', 'farm', 'user', 'plot', 'storehouse'],
    read: (db) => readWeek(db, monday),
    keepPrevious: true,
  });
