import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalList, useLocalQuery, type LocalList } from '@/hooks/useLocalQuery';
import {
  readTask,
  readTasks,
  readTasksAt,
  type FarmTask,
  type ListedTask,
  type TaskFilter,
  type TaskInFull,
} from './reads';

export const useTaskList = (filter: TaskFilter): LocalList<FarmTask> =>
  useLocalList({
    key: ['taskList', filter],
    tables: ['task', 'farm', 'user'],
    read: (db, limit) => readTasks(db, filter, limit),
  });

export const useTasksAt = (placeId: string): LocalList<ListedTask> =>
  useLocalList({
    key: ['tasksAtPlace', placeId],
    tables: ['task'],
    read: (db, limit) => readTasksAt(db, placeId, limit),
  });

export const useTask = (id: string): UseQueryResult<TaskInFull | null> =>
  useLocalQuery({
    key: ['taskInFull', id],
    tables: ['task', 'farm'],
    read: (db) => readTask(db, id),
  });
