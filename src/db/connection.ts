import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import { BOOLEAN_COLUMNS, JSON_COLUMNS, type Database } from './schema';
import { createTurns } from './turns';

export type SqlValue = string | number | null;
type Row = Record<string, unknown>;

/** All that the platform supplies. */
export type SqliteConnection = {
  /** For a write, `changes` is the number of rows that it changed. */
  run(sql: string, params: SqlValue[]): Promise<{ rows: Row[]; changes: number }>;
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
};

function encode(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

function decode(rows: Row[]): Row[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    const isJson = JSON_COLUMNS.includes(column);
    if (!isJson && !BOOLEAN_COLUMNS.includes(column)) continue;
    for (const row of rows) {
      const value = row[column];
      if (value !== null) row[column] = isJson ? JSON.parse(String(value)) : value === 1;
    }
  }
  return rows;
}

/**
 * A transaction runs alone, so no query lands inside another's. Between transactions, reads run side
 * by side: each takes three trips to SQLite's thread, and a screen makes several.
 */
function queuedDriver(sqlite: SqliteConnection): Driver {
  const turns = createTurns();
  let holder: { connection: DatabaseConnection; endTurn(): void } | undefined;

  const newConnection = (): DatabaseConnection => ({
    async executeQuery<R>({ sql, parameters }: CompiledQuery) {
      const run = () => sqlite.run(sql, parameters.map(encode));
      const { rows, changes } = await (holder?.connection === this ? run() : turns.share(run));
      return { rows: decode(rows) as R[], numAffectedRows: BigInt(changes) };
    },
    streamQuery() {
      throw new Error('The logbook does not stream.');
    },
  });

  return {
    init: async () => {},
    acquireConnection: async () => newConnection(),
    async beginTransaction(connection) {
      holder = { connection, endTurn: await turns.takeAlone() };
      await sqlite.exec('BEGIN IMMEDIATE');
    },
    commitTransaction: () => sqlite.exec('COMMIT'),
    // On a full disk SQLite has rolled back already, and that first error is the one to report.
    rollbackTransaction: () => sqlite.exec('ROLLBACK').catch(() => {}),
    async releaseConnection(connection) {
      if (holder?.connection === connection) holder.endTurn();
    },
    destroy: () => turns.takeAlone().then((endTurn) => sqlite.close().finally(endTurn)),
  };
}

export const connect = (sqlite: SqliteConnection): Database =>
  new Kysely({
    dialect: {
      createDriver: () => queuedDriver(sqlite),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
