// Installs the package outside the checkout, from `npm pack` and from the last commit by git URL,
// and checks that each `farm-logbook` serves the API and the whole web app.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

const ROOT = join(__dirname, '..');

const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function checkServer(address: string): Promise<void> {
  async function read(path: string, init?: RequestInit): Promise<string> {
    const answer = await fetch(address + path, init);
    assert.equal(answer.status, 200, path);
    return answer.text();
  }

  const person = {
    role: 'adviser',
    name: 'Ana',
    email: 'ana@example.com',
    password: 'long enough',
  };
  const headers = { 'content-type': 'application/json' };
  assert.match(
    await read('/auth/signup', { method: 'POST', headers, body: JSON.stringify(person) }),
    /inviteCode/,
  );

  // Every file that the page names, and every file that those name.
  const paths = new Set(['/']);
  for (const path of paths) {
    const named = (await read(path)).match(/(?<=")\/(_expo|assets)\/[^"]+\.\w+(?=")/g);
    for (const each of named ?? []) paths.add(each);
  }
  assert.ok(
    [...paths].some((path) => path.endsWith('.js')),
    'The page loads no script',
  );
}

async function tryInstall(cwd: string, source: string): Promise<void> {
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--no-audit', '--no-fund', source);
  const server = spawn(join(cwd, 'node_modules/.bin/farm-logbook'), {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), ended]);
    await checkServer(/running at (\S+)/.exec(line)?.[1] ?? assert.fail(`No address in: ${line}`));
    console.log(`Works when installed from ${source}`);
  } finally {
    server.kill();
    await ended;
  }
}

async function main(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'farm-logbook-package-'));
  try {
    const tarball = npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', scratch);
    await tryInstall(join(scratch, 'packed'), join(scratch, tarball.split('\n').pop() ?? ''));
    await tryInstall(join(scratch, 'cloned'), `git+${pathToFileURL(ROOT)}`);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

void main();
