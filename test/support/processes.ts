import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { clientOf, overHttp } from './client';
import { emptyStorage } from './storage';

const ROOT = join(__dirname, '../..');
const BUNDLE = join(ROOT, 'dist/server.js');

let isBuilt = false;

export type Installation = Awaited<ReturnType<typeof install>>;

/** The built `farm-logbook` command with empty storage of its own, run as real processes. */
export async function install(settings: Record<string, string> = {}) {
  if (!isBuilt) execFileSync(process.execPath, [join(ROOT, 'scripts/build.mjs'), 'server']);
  isBuilt = true;
  const storage = await emptyStorage();
  const env: NodeJS.ProcessEnv = {
    NODE_ENV: 'production',
    PATH: process.env.PATH,
    PORT: '0',
    ...storage.env,
    ...settings,
  };
  const children: ChildProcess[] = [];

  async function end(child: ChildProcess, signal: NodeJS.Signals) {
    if (child.kill(signal)) await once(child, 'exit');
    return child.exitCode;
  }

  return {
    env,
    run: (...args: string[]) =>
      new Promise<{ status: unknown; out: string; error: string }>((resolve) =>
        execFile(process.execPath, [BUNDLE, ...args], { env }, (failure, out, error) =>
          resolve({ status: failure?.code ?? 0, out: out.trim(), error: error.trim() }),
        ),
      ),

    /** With `maxFileBytes`, the system refuses to let any file grow further, as a full disk does. */
    async serve({ maxFileBytes = Infinity } = {}) {
      const limit = maxFileBytes < Infinity ? `ulimit -f ${maxFileBytes / 512};` : '';
      const child = spawn('sh', ['-c', `${limit} exec "$@"`, 'sh', process.execPath, BUNDLE], {
        env,
      });
      children.push(child);
      let output = '';
      const address = await new Promise<string>((resolve, reject) => {
        child.stderr.on('data', (chunk) => (output += chunk));
        child.stdout.on('data', (chunk) => {
          const found = /running at (\S+)\n/.exec((output += chunk));
          if (found) resolve(found[1]!);
        });
        child.on('close', () => reject(new Error(`The server did not start: ${output}`)));
      });
      return {
        ...clientOf(overHttp(address)),
        address,
        pid: child.pid,
        output: () => output,
        /** Gives the exit status. */
        stop: (signal: NodeJS.Signals = 'SIGTERM') => end(child, signal),
      };
    },

    async remove() {
      await Promise.all(children.map((child) => end(child, 'SIGKILL')));
      await storage.remove();
    },
  };
}
