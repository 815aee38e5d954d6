import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect, type Dialect, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Settings } from '@/server/settings';
import { migrate } from './migrate';
import type { Db } from './tables';

/** How long a write waits for another process, such as an operator's command. */
const BUSY_MS = 10_000;
const QUIET_MS = 250;

async function open(dialect: Dialect, beginAlone: RawBuilder<unknown>): Promise<Db> {
  const db: Db = new Kysely({ dialect });
  try {
    await migrate(db, beginAlone);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export const sqliteFile = (dataDir: string): string => join(dataDir, 'logbook.sqlite');

/** Of two processes that switch a new file at once, SQLite refuses one without waiting. */
async function switchToWal(database: Sqlite.Database, triesLeft = 5): Promise<void> {
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY' || !triesLeft) throw error;
    await wait(50);
    await switchToWal(database, triesLeft - 1);
  }
}

/** Copies the log into the database once writing pauses. Left to SQLite, a commit waits for that. */
function checkpointWhenQuiet(database: Sqlite.Database): void {
  database.pragma('wal_autocheckpoint = 4000');
  const countChanges = database.prepare('select total_changes()').pluck();
  let seen: unknown;
  const timer = setInterval(() => {
    if (!database.open) return clearInterval(timer);
    try {
      const changes = countChanges.get();
      if (changes === seen && !database.inTransaction) database.pragma('wal_checkpoint(PASSIVE)');
      seen = changes;
    } catch {
      // On a full disk, the log keeps everything until the next try.
    }
  }, QUIET_MS).unref();
}

export async function openSqlite(file: string): Promise<Db> {
  const database = new Sqlite(file, { timeout: BUSY_MS });
  await switchToWal(database);
  // Without it, WAL mode acknowledges commits that a power cut would lose.
  database.pragma('synchronous = FULL');
  // What a deleted account held does not linger in free pages.
  database.pragma('secure_delete = ON');
  checkpointWhenQuiet(database);
  return open(new SqliteDialect({ database }), sql`begin immediate`);
}

function openPostgres(connectionString: string): Promise<Db> {
  // Counts and sequence numbers come as numbers, as they do from SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: BUSY_MS });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return open(new PostgresDialect({ pool }), sql`begin; select pg_advisory_xact_lock(1)`);
}

export function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Db> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(DATA_DIR));
}

/** For a command that would seem to succeed on the empty database that opening one makes. */
export function requireDatabase({ DATABASE_URL, DATA_DIR }: Settings): void {
  if (DATABASE_URL || existsSync(sqliteFile(DATA_DIR))) return;
  throw new Error(
    `There is no database in ${DATA_DIR}. Set the server's DATA_DIR or DATABASE_URL.`,
  );
}
