import { openDatabase } from '@/server/db/open';
import type { Db } from '@/server/db/tables';
import { readSettings } from '@/server/settings';
import { openEpoch } from '@/server/sync/history';
import { install } from '@/test/support/processes';
import { startServer } from '@/test/support/server';

const START = Date.parse('2027-01-25T08:00:00Z');

async function inThisProcess() {
  const server = await startServer({ now: START });
  return {
    servers: [server],
    client: server,
    db: server.db,
    clock: server.clock,
    stop: server.stop,
  };
}

/** Separate processes keep real time, so `clock` is left out. */
async function inTwoProcesses() {
  const installation = await install({ LOG_LEVEL: 'error' });
  const processes = await Promise.all([installation.serve(), installation.serve()]);
  const db = await openDatabase(readSettings(installation.env));
  return {
    servers: processes.map(({ address }) => ({ url: address })),
    client: processes[0],
    db,
    clock: undefined,
    stop: () => db.destroy().finally(installation.remove),
  };
}

/** Copies the tables that sync writes, and gives a function that puts them back and "restarts". */
async function backUp(db: Db) {
  const tables = ['records', 'appliedChanges', 'counter', 'pastEpochs'] as const;
  const copies = await Promise.all(tables.map((name) => db.selectFrom(name).selectAll().execute()));
  return async function restore() {
    for (const [index, name] of tables.entries()) {
      await db.deleteFrom(name).execute();
      if (copies[index].length > 0) await db.insertInto(name).values(copies[index]).execute();
    }
    await openEpoch(db);
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** The real server with five accounts. Hashing passwords is slow, so all seeds share them. */
export async function openStage() {
  const site = await (process.env.TEST_DATABASE_URL ? inTwoProcesses() : inThisProcess());
  const signUp = (role: 'adviser' | 'owner') => site.client.signUp(role);
  const advisers = [await signUp('adviser'), await signUp('adviser')];
  const owners = [await signUp('owner'), await signUp('owner'), await signUp('owner')];
  const empty = await backUp(site.db);
  return {
    ...site,
    advisers,
    owners,
    now: site.clock?.now ?? Date.now,
    backUp: () => backUp(site.db),
    async reset() {
      site.clock?.set(START);
      await empty();
    },
  };
}
