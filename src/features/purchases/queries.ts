import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { readPastProducts, readShoppingList } from './reads';
import type { Line } from './shoppingList';

export function useShoppingList(): UseQueryResult<Line[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['shoppingList', today],
    tables: ['purchaseItem', 'visit', 'farm', 'plot'],
    read: (db) => readShoppingList(db, today),
  });
}

export const usePastProducts = (search: string, limit: number): string[] =>
  useLocalQuery({
    key: ['pastProducts', search, limit],
    tables: ['purchaseItem'],
    read: (db) => readPastProducts(db, search, limit),
    keepPrevious: true,
  }).data ?? [];
