import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

type Row = Record<string, unknown>;
type Value = string | number | null;

type Database = {
  run(sql: string, params: Value[]): Promise<{ rows: Row[]; changes: number }>;
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
};

const fileOf = (accountId: string): string => `${accountId}.db`;

/** Each account has a file of its own, so that the next one to sign in sees nothing of it. */
export async function openDatabase(accountId: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(fileOf(accountId));
  // A browser's SQLite has no shared memory, so it keeps a write-ahead log only for a sole user.
  if (Platform.OS === 'web') await sqlite.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  // Preparing and finalizing are each a trip to another thread. The app has few distinct
  // statements and runs one at a time, so all are kept.
  const statements = new Map<string, SQLiteStatement>();
  return {
    async run(sql, params) {
      const statement = statements.get(sql) ?? (await sqlite.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeAsync<Row>(params);
        return { rows: await result.getAllAsync(), changes: result.changes };
      } catch (error) {
        // A statement that failed gives the same error again when it is reset or finalized.
        statements.delete(sql);
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
    exec: (sql) => sqlite.execAsync(sql),
    async close() {
      await Promise.all([...statements.values()].map((statement) => statement.finalizeAsync()));
      await sqlite.closeAsync();
    },
  };
}

export const eraseDatabase = (accountId: string): Promise<void> =>
  deleteDatabaseAsync(fileOf(accountId));
