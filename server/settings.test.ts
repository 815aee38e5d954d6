import { readSettings } from './settings';

test('with nothing set, the server is private and self-contained', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: `${process.cwd()}/data`,
    LOG_LEVEL: 'warn',
  });
});

test('proxies are a list of addresses and ranges', () => {
  expect(readSettings({ TRUST_PROXY: '::1, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});

test.each([
  [{ PORT: 'eighty' }, /^PORT: must be a number$/],
  [{ PORT: '70000' }, /^PORT: /],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY: must list IP addresses/],
  [{ DATABASE_URL: 'mysql://me:secret@db' }, /^DATABASE_URL: must start with postgres:\/\/$/],
  [
    { S3_ACCESS_KEY_ID: 'secret' },
    /^S3_BUCKET_URL: .*\nS3_SECRET_ACCESS_KEY: is needed to use S3$/,
  ],
])('%j is refused by name, without its value', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
