import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { readPlace, readPlaces, type Place } from './reads';

const tables = ['plot', 'storehouse'] as const;

export const usePlace = (id: string | null): UseQueryResult<Place | null> =>
  useLocalQuery({ key: ['place', id], tables, read: (db) => readPlace(db, id) });

export const usePlaces = (farmId: string): UseQueryResult<Place[]> =>
  useLocalQuery({ key: ['places', farmId], tables, read: (db) => readPlaces(db, farmId) });
