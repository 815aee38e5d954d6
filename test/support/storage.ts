import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const TEST_S3_BUCKET_URL = process.env.TEST_S3_BUCKET_URL;

export async function runOnPostgres(statement: string, url = TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The settings of an empty place for a server's data: a folder, and also a PostgreSQL schema and a
 * folder in an S3 bucket when `npm run test:services` provides them.
 */
export async function emptyStorage() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'farm-logbook-'));
  const env: Record<string, string> = { DATA_DIR };
  if (TEST_DATABASE_URL) {
    await runOnPostgres(`create schema ${name}`);
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set('options', `-c search_path=${name}`);
    env.DATABASE_URL = url.href;
  }
  if (TEST_S3_BUCKET_URL) {
    env.S3_BUCKET_URL = `${TEST_S3_BUCKET_URL}/${name}`;
    env.S3_ACCESS_KEY_ID = process.env.TEST_S3_ACCESS_KEY_ID ?? '';
    env.S3_SECRET_ACCESS_KEY = process.env.TEST_S3_SECRET_ACCESS_KEY ?? '';
  }
  async function remove() {
    rmSync(DATA_DIR, { recursive: true, force: true });
    if (TEST_DATABASE_URL) await runOnPostgres(`drop schema ${name} cascade`);
  }
  return { env, remove };
}
