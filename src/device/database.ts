import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqliteConnection } from '@/db/connection';

const fileOf = (accountId: string): string => `${accountId}.db`;

/** Each account has a file of its own, so that the next one to sign in sees nothing of it. */
export async function openDatabase(accountId: string): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync(fileOf(accountId));
  // A browser's SQLite has no shared memory, so it keeps a write-ahead log only for a sole user.
  if (Platform.OS === 'web') await sqlite.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  // Preparing and finalizing are each a trip to another thread. The app has few distinct
  // statements, so all are kept. One has a single cursor, and is out of its list while it runs.
  const idle = new Map<string, SQLiteStatement[]>();
  return {
    async run(sql, params) {
      const spare = idle.get(sql) ?? [];
      idle.set(sql, spare);
      const statement = spare.pop() ?? (await sqlite.prepareAsync(sql));
      try {
        const result = await statement.executeAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        spare.push(statement);
        return { rows, changes: result.changes };
      } catch (error) {
        // A statement that failed gives the same error again when it is reset or finalized.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
    exec: (sql) => sqlite.execAsync(sql),
    async close() {
      await Promise.all([...idle.values()].flat().map((statement) => statement.finalizeAsync()));
      await sqlite.closeAsync();
    },
  };
}

export const eraseDatabase = (accountId: string): Promise<void> =>
  deleteDatabaseAsync(fileOf(accountId));
