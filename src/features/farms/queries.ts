import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalList, useLocalQuery, type LocalList } from '@/hooks/useLocalQuery';
import { readFarm, readFarms, type ClientFarm, type ListedFarm } from './reads';

const tables = ['farm', 'user'] as const;

export const useFarm = (id: string): UseQueryResult<ClientFarm | null> =>
  useLocalQuery({ key: ['farm', id], tables, read: (db) => readFarm(db, id) });

/** Farms by name. An empty search gives them all. */
export const useFarmList = (search: string): LocalList<ListedFarm> =>
  useLocalList({
    key: ['farmList', search],
    tables,
    read: (db, limit) => readFarms(db, search, limit),
  });

/** Undefined until it is known. */
export const useHasFarms = (): boolean | undefined =>
  useLocalQuery({
    key: ['hasFarms'],
    tables: ['farm'],
    read: async (db) => (await readFarms(db, '', 1)).length > 0,
  }).data;
