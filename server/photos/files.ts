import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import type { Settings } from '@/server/settings';

export type FileStore = {
  /** Once this resolves, the whole file survives a crash. Until then, none of it shows. */
  put: (name: string, bytes: Buffer) => Promise<void>;
  get: (name: string) => Promise<Buffer | undefined>;
  remove: (name: string) => Promise<void>;
};

const S3_TIMEOUT_MS = 30_000;

/** A rename is not safe from a power cut until its folder is flushed. */
export async function renameDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
}

export function diskStore(dataDir: string): FileStore {
  const folder = join(dataDir, 'photos');
  return {
    async put(name, bytes) {
      const partial = join(folder, `${randomUUID()}.partial`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { flush: true });
        await renameDurably(partial, join(folder, name));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    get: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}

function s3Store({ bucketUrl, ...credentials }: NonNullable<Settings['s3']>): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(method: string, name: string, bytes?: Buffer): Promise<Buffer | undefined> {
    const answer = await client.fetch(`${bucketUrl}/${name}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      signal: AbortSignal.timeout(S3_TIMEOUT_MS),
    });
    const body = Buffer.from(await answer.arrayBuffer());
    if (answer.ok) return body;
    const reason = /<Code>(\w+)/.exec(body.toString())?.[1];
    if (reason === 'NoSuchKey' && !bytes) return undefined;
    const message = `The S3 store answered ${method} with ${answer.status} ${reason ?? ''}`;
    throw Object.assign(new Error(message), { code: 'S3' });
  }

  return {
    put: async (name, bytes) => void (await send('PUT', name, bytes)),
    get: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}

export const openFileStore = ({ s3, DATA_DIR }: Settings): FileStore =>
  s3 ? s3Store(s3) : diskStore(DATA_DIR);
