import { sql, type RawBuilder } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

async function runMissing(db: Db): Promise<void> {
  await sql`create table if not exists migrations (version integer primary key)`.execute(db);
  const version = (await sql`select version from migrations`.execute(db)).rows.length;
  if (version > MIGRATIONS.length) {
    throw new Error(
      `The database is at version ${version}, and this server knows only up to ${MIGRATIONS.length}. ` +
        'It was written by a newer release: install that one.',
    );
  }
  for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
    await migration(db);
    await sql`insert into migrations values (${version + index + 1})`.execute(db);
  }
}

/**
 * Brings the database up to date, wholly or not at all. Kysely's own migrator neither locks SQLite
 * nor gives it a transaction; `beginAlone` opens one that makes other starting processes wait.
 */
export function migrate(db: Db, beginAlone: RawBuilder<unknown>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await beginAlone.execute(connection);
    // On a failure the caller closes the connection, which rolls back.
    await runMissing(connection);
    await sql`commit`.execute(connection);
  });
}
