import { buildApp } from '@/server/app';
import { openDatabase, openSqlite } from '@/server/db/open';
import type { LogStream } from '@/server/http/logs';
import { openFileStore } from '@/server/photos/files';
import { readSettings } from '@/server/settings';
import { clientOf, type Call } from './client';
import { emptyStorage } from './storage';

export { PASSWORD, type Member } from './client';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

type Options = {
  /** Where the clock stands until it is set. Without it, the clock is the real one until then. */
  now?: number | string;
  env?: Record<string, string>;
  logs?: LogStream;
};

function settableClock(start?: number | string) {
  let fixed = start === undefined ? undefined : new Date(start).getTime();
  const now = () => fixed ?? Date.now();
  return {
    now,
    set: (time: number | string) => void (fixed = new Date(time).getTime()),
    advance: (milliseconds: number) => void (fixed = now() + milliseconds),
  };
}

/** The real server on an empty database: in memory, unless the test run names a PostgreSQL. */
export async function startServer({ now, env, logs }: Options = {}) {
  const storage = await emptyStorage();
  const settings = readSettings({ LOG_LEVEL: 'error', ...storage.env, ...env });
  const db = await (settings.DATABASE_URL ? openDatabase(settings) : openSqlite(':memory:'));
  const clock = settableClock(now);
  const services = { db, files: openFileStore(settings), settings, clock: clock.now };
  const app = await buildApp(services, logs);

  /** One request, with no socket. */
  const call: Call = async (method, url, as, body) => {
    const headers = as ? { authorization: `Bearer ${as.token}` } : {};
    const answer = await app.inject({ method, url, headers, body });
    const isJson = String(answer.headers['content-type']).includes('json');
    return { status: answer.statusCode, body: isJson ? answer.json() : answer.rawPayload };
  };

  return {
    app,
    db,
    services,
    clock,
    ...clientOf(call),
    /** Opens a loopback port and gives the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await app.close();
      await db.destroy();
      await storage.remove();
    },
  };
}
