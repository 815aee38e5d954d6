// Runs the server's tests and the sync simulation on a throwaway PostgreSQL and SeaweedFS.
// Arguments go to Jest in place of the usual paths.
import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';

const HOST = '127.0.0.1';
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const TESTS = [resolve('server'), resolve('test/server'), 'simulation'];

const running: ChildProcess[] = [];
const folders: string[] = [];

function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'farm-logbook-services-'));
  folders.push(folder);
  return folder;
}

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program, and waits until `probe` stops throwing. */
async function launch(
  command: string[],
  options: SpawnOptions,
  probe: () => unknown,
): Promise<void> {
  const [program = '', ...args] = command;
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let log = '';
  child.stderr?.on('data', (chunk) => (log = `${log}${chunk}`.slice(-2000)));
  await once(child, 'spawn').catch(() => {
    throw new Error(`${program} is not on PATH`);
  });
  running.push(child);
  for (const deadline = Date.now() + 90_000; ; await wait(250)) {
    try {
      await probe();
      return;
    } catch (cause) {
      if (child.exitCode === null && Date.now() < deadline) continue;
      throw new Error(`${program} did not start:\n${log}`, { cause });
    }
  }
}

async function startPostgres(): Promise<Record<string, string>> {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const paths = [...versions.map((each) => join(DEBIAN_POSTGRES, each, 'bin')), process.env.PATH];
  const cwd = scratchFolder();
  const options: SpawnOptions = { cwd, env: { ...process.env, PATH: paths.join(delimiter) } };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    options.uid = Number(execFileSync('id', ['-u', 'postgres']));
    options.gid = Number(execFileSync('id', ['-g', 'postgres']));
    chownSync(cwd, options.uid, options.gid);
  }
  const port = String(await freePorts(1));
  execFileSync('initdb', ['-D', 'db', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8'], options);
  await launch(
    ['postgres', '-D', 'db', '-h', HOST, '-p', port, '-k', '', '-N', '300'],
    options,
    () => execFileSync('pg_isready', ['-h', HOST, '-p', port], options),
  );
  return { TEST_DATABASE_URL: `postgres://postgres@${HOST}:${port}/postgres` };
}

async function startS3(): Promise<Record<string, string>> {
  const keys = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const parts = ['s3', 'master', 'volume', 'filer'];
  const ports = await freePorts(parts.length * 2);
  const bucket = `http://${HOST}:${ports[0]}/photos`;
  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 });
  const cwd = scratchFolder();
  mkdirSync(join(cwd, 'data'));
  await launch(
    [
      ...['weed', 'server', '-s3', '-dir=data', '-master.telemetry=false'],
      ...[`-ip=${HOST}`, `-ip.bind=${HOST}`],
      ...['-master.volumeSizeLimitMB=64', '-volume.max=40', '-volume.preStopSeconds=0'],
      ...parts.map((part, index) => `-${part}.port=${ports[index]}`),
      ...parts.map((part, index) => `-${part}.port.grpc=${ports[parts.length + index]}`),
      ...['-s3.port.iceberg=0', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
    ],
    {
      cwd,
      env: {
        ...process.env,
        TMPDIR: cwd,
        AWS_ACCESS_KEY_ID: keys.accessKeyId,
        AWS_SECRET_ACCESS_KEY: keys.secretAccessKey,
      },
    },
    async () => {
      await client.fetch(bucket, { method: 'PUT' });
      const { ok, status } = await client.fetch(`${bucket}/probe`, {
        method: 'PUT',
        body: 'ready',
      });
      if (!ok) throw new Error(`S3 answered ${status}`);
    },
  );
  return {
    TEST_S3_BUCKET_URL: bucket,
    TEST_S3_ACCESS_KEY_ID: keys.accessKeyId,
    TEST_S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
  };
}

async function main(args: string[]): Promise<void> {
  try {
    const env = { ...process.env, ...(await startPostgres()), ...(await startS3()) };
    const jest = spawn('jest', args.length ? args : TESTS, { env, stdio: 'inherit' });
    running.push(jest);
    process.exitCode = (await once(jest, 'exit'))[0] ?? 1;
  } finally {
    const alive = running.filter((child) => child.kill('SIGINT'));
    await Promise.all(alive.map((child) => once(child, 'exit')));
    for (const folder of folders) rmSync(folder, { recursive: true, force: true });
  }
}

// Ctrl-C reaches the children, and their ending leads to the clean-up above.
process.on('SIGINT', () => {});
void main(process.argv.slice(2));
