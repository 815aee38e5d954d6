import type { UseQueryResult } from '@tanstack/react-query';
import { readContacts } from '@/features/contact/reads';
import { readTask } from '@/features/tasks/reads';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useToday } from '@/hooks/useToday';
import { useAnsweredToday } from './answeredToday';
import { monthRows, type MonthRow, type MonthTaskRow } from './monthRows';
import { readMonthTasks } from './reads';

const tables = ['task', 'farm', 'user', 'plot', 'storehouse'] as const;

export function useMonth(): UseQueryResult<MonthRow[]> {
  const today = useToday();
  const kept = useAnsweredToday(today);
  return useLocalQuery({
    key: ['month', today, kept],
    tables,
    keepPrevious: true,
    read: async (db) =>
      monthRows(
        ...(await Promise.all([readContacts(db, 'owner'), readMonthTasks(db, today, kept)])),
        today,
      ),
  });
}

export const useTaskRow = (id: string): UseQueryResult<MonthTaskRow | null> =>
  useLocalQuery({
    key: ['taskRow', id],
    tables,
    async read(db) {
      const task = await readTask(db, id);
      const [farm] = task ? await readContacts(db, 'owner', task.farmId) : [];
      if (!task || !farm) return null;
      return { kind: 'task', task: { ...task, isCurrent: true }, farm, namesFarm: true };
    },
  });
