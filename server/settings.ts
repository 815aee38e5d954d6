import { resolve } from 'node:path';
import { z } from 'zod';

const S3_KEYS = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const environment = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    S3_BUCKET_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .superRefine((values, context) => {
    if (!S3_KEYS.some((key) => values[key])) return;
    for (const key of S3_KEYS.filter((each) => !values[each])) {
      context.addIssue({ code: 'custom', path: [key], message: 'is needed to use S3' });
    }
  })
  .transform((values) => ({ ...values, DATA_DIR: resolve(values.DATA_DIR) }));

export type Settings = z.output<typeof environment>;

/** Names every setting that is wrong, but never its value, which may be a secret. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}
