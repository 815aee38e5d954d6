import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import en from '../../config/en.json';
import es from '../../config/es.json';
import eas from '../../eas.json';
import { devDependencies } from '../../package.json';

const folder = mkdtempSync(join(tmpdir(), 'firebase-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Whatever the developer has in the checkout stays out of these runs. */
const BARE = {
  PATH: process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICE_INFO_PLIST: '',
};

const EXTRAS = {
  GOOGLE_MAPS_API_KEY: 'maps-key',
  GOOGLE_SERVICES_JSON: join(folder, 'google-services.json'),
  GOOGLE_SERVICE_INFO_PLIST: join(folder, 'GoogleService-Info.plist'),
};
writeFileSync(EXTRAS.GOOGLE_SERVICES_JSON, '{}');
writeFileSync(EXTRAS.GOOGLE_SERVICE_INFO_PLIST, '<plist version="1.0"><dict/></plist>');

async function ask(tool: string, args: string, env: object) {
  const command = [`node_modules/expo/bin/${tool}`, ...args.split(' '), '--json'];
  const options = { env: { ...BARE, ...env }, maxBuffer: 20e6 };
  return JSON.parse((await promisify(execFile)(process.execPath, command, options)).stdout);
}

async function resolved(env = {}) {
  const config = await ask('cli', 'config --type introspect', env);
  const { ios, android } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest };
}

async function linked(platform: string, env = {}) {
  const [expo, others] = await Promise.all([
    ask('autolinking', `resolve -p ${platform === 'ios' ? 'apple' : platform}`, env),
    ask('autolinking', `react-native-config -p ${platform}`, env),
  ]);
  return [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(others.dependencies),
  ];
}

const isFirebase = (name: string) => name.includes('firebase');

/** What the linked libraries' own manifests add when Android merges them. */
async function libraryPermissions() {
  const manifests = (await linked('android'))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path));
  return manifests.flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
      ([, name]) => name,
    ),
  );
}

test('with no key and no files, it resolves, and asks only for what the app uses', async () => {
  const { config, ios, manifest } = await resolved();
  expect(config.extra).toMatchObject({ hasMapsKey: false, hasFirebase: false });
  expect(JSON.stringify(config.plugins)).not.toMatch(/firebase/);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.entitlements).toEqual({});

  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([
    ...declared.map(($) => $['android:name']),
    ...(await libraryPermissions()),
  ]);
  for (const $ of declared) if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    // The camera needs it before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);

  // The development client adds this one, and takes it out of release builds.
  const { NSLocalNetworkUsageDescription, ...plist } = ios.infoPlist;
  const texts = Object.entries(plist).filter(([key]) => /UsageDescription|DisplayName/.test(key));
  expect(Object.fromEntries(texts)).toEqual(en.ios);
  expect(Object.keys(es.ios)).toEqual(Object.keys(en.ios));
});

test('a Maps key and the Firebase files are taken up when they are there', async () => {
  const { config, ios, manifest } = await resolved(EXTRAS);
  expect(config.extra).toMatchObject({ hasMapsKey: true, hasFirebase: true });
  expect(config.plugins).toContain('@react-native-firebase/crashlytics');
  expect(ios.podfileProperties['ios.useFrameworks']).toBe('dynamic');
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test.each(['ios', 'android'])(
  '%s links every native module, and Firebase only with its files',
  async (platform) => {
    const native = Object.keys(devDependencies).filter((name) => {
      const files = readdirSync(`node_modules/${name}`);
      return (
        !['react-native', 'jest-expo'].includes(name) &&
        files.includes('android') &&
        files.some((file) => /^ios$|\.podspec$/.test(file))
      );
    });
    expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-maps']));
    const [bare, full] = await Promise.all([linked(platform), linked(platform, EXTRAS)]);
    expect(native.filter((name) => !full.includes(name))).toEqual([]);
    expect(bare).toEqual(full.filter((name) => !isFirebase(name)));
  },
);

test('a release build stops unless the server has an https address', async () => {
  expect(Object.keys(eas.build)).toEqual(['development', 'preview', 'production']);
  const build = (EAS_BUILD_PROFILE: string, EXPO_PUBLIC_API_URL: string) =>
    ask('cli', 'config', { EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL });
  await expect(build('preview', '')).rejects.toThrow();
  await expect(build('production', 'http://logbook.example')).rejects.toThrow();
  await expect(build('production', 'https://logbook.example')).resolves.toBeDefined();
  await expect(build('development', '')).resolves.toBeDefined();
});
