import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { openLogbook, type SqliteConnection } from '@/db/logbook';

/** Real SQLite behind the interface that expo-sqlite has on a phone. */
export function sqliteConnection(source: string | Sqlite.Database = ':memory:'): SqliteConnection {
  const sqlite = typeof source === 'string' ? new Sqlite(source) : source;
  const prepared = new Map<string, Sqlite.Statement>();
  return {
    async run(sql, params) {
      const statement = prepared.get(sql) ?? sqlite.prepare(sql);
      prepared.set(sql, statement);
      return statement.reader
        ? { rows: statement.all(params) as Record<string, unknown>[], changes: 0 }
        : { rows: [], changes: statement.run(params).changes };
    },
    exec: async (sql) => void sqlite.exec(sql),
    close: async () => void sqlite.close(),
  };
}

export const memoryLogbook = (clock?: () => number) =>
  openLogbook(sqliteConnection(), { newId: randomUUID, clock });
