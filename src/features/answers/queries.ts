import type { UseQueryResult } from '@tanstack/react-query';
import { readContacts } from '@/features/contact/queries';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { useAnsweredToday } from './answeredToday';
import { monthRows, type MonthRow } from './monthRows';
import { readMonthTasks } from './reads';

export function useMonth(): UseQueryResult<MonthRow[]> {
  const today = useToday();
  const kept = useAnsweredToday(today);
  return useLocalQuery({
    key: ['month', today, kept],
    tables: ['task', 'farm', 'user'],
    keepPrevious: true,
    read: async (db) =>
      monthRows(await readContacts(db, 'owner'), await readMonthTasks(db, today, kept), today),
  });
}
