import { resolve } from 'node:path';
import { z } from 'zod';

const address = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);

const general = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  /** The proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(address))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

const s3 = z
  .object({
    S3_BUCKET_URL: z.url({ protocol: /^https?$/, error: "must be the bucket's http(s) address" }),
    S3_ACCESS_KEY_ID: z.string('is needed to use S3'),
    S3_SECRET_ACCESS_KEY: z.string('is needed to use S3'),
    S3_REGION: z.string().default('us-east-1'),
  })
  .transform((values) => ({
    bucketUrl: values.S3_BUCKET_URL.replace(/\/$/, ''),
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    region: values.S3_REGION,
  }));

export type Settings = z.output<typeof general> & { s3?: z.output<typeof s3> };

type Environment = Record<string, string | undefined>;

/** An error names each setting that is wrong, but never its value, which may be a secret. */
function read<Values>(schema: z.ZodType<Values>, env: Environment): Values {
  const { data, error } = schema.safeParse(env);
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(lines.join('\n'));
}

export function readSettings(env: Environment): Settings {
  // An empty variable counts as unset.
  const given = Object.fromEntries(
    Object.entries(env).map(([key, value]) => [key, value?.trim() || undefined]),
  );
  const usesS3 = Object.keys(s3.in.shape).some((key) => given[key]);
  return { ...read(general, given), s3: usesS3 ? read(s3, given) : undefined };
}
