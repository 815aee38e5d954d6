import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '@/db/schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

// By default a result waits for a timer, which can cost a frame.
notifyManager.setScheduler(queueMicrotask);

/** Reads go to SQLite: they need no network, and go stale only when a table changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      retry: false,
      notifyOnChangeProps: ['data', 'isError'],
    },
    mutations: { networkMode: 'always' },
  },
});

export async function refreshReadsOf(tables: ReadonlySet<TableName>): Promise<void> {
  const predicate = (query: Query): boolean =>
    !!query.meta?.tables.some((name) => tables.has(name));
  // A screen opened later must not start from an outdated copy.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A read already under way may have missed the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
