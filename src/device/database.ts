import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

type Database = {
  all(sql: string, params: (string | number | null)[]): Promise<Record<string, unknown>[]>;
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
};

const fileOf = (accountId: string): string => `${accountId}.db`;

/** Each account has a file of its own, so that the next one to sign in sees nothing of it. */
export async function openDatabase(accountId: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(fileOf(accountId));
  return {
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    exec: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  };
}

export const eraseDatabase = (accountId: string): Promise<void> =>
  deleteDatabaseAsync(fileOf(accountId));
