import Constants from 'expo-constants';

/** Whether this build was made with the Firebase files. Without them the library cannot load. */
const isOn = (): boolean => Constants.expoConfig?.extra?.hasFirebase === true;

/** A native module's error has a code, and a server's refusal a problem. */
type Coded = Error & { code?: unknown; problem?: { code: unknown } | null };

const CODE = /^[A-Za-z_]{1,40}$/;

/** A message may quote what someone typed or said, so only its code and stack go out. */
function withoutText(thrown: unknown, origin: string): Error {
  const error: Coded = thrown instanceof Error ? thrown : new Error();
  const code = error.problem?.code ?? error.code;
  const kind = typeof code === 'string' && CODE.test(code) ? code : error.name;
  const bare = new Error(`${origin}: ${kind}`);
  const lines = error.stack?.replace(error.message, '').split('\n') ?? [];
  bare.stack = [String(bare), ...lines.filter((line) => /^\s+at /.test(line))].join('\n');
  return bare;
}

/** `origin` goes out as it is, so it must be the app's own words. */
export function reportError(error: unknown, origin: string): void {
  if (!isOn()) return;
  const handler = ErrorUtils.getGlobalHandler();
  const { getCrashlytics, recordError }: typeof import('@react-native-firebase/crashlytics') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded at the first report
    require('@react-native-firebase/crashlytics');
  recordError(getCrashlytics(), withoutText(error, origin));
  // Starting, the library installs a handler of its own, which would send whole messages.
  ErrorUtils.setGlobalHandler(handler);
}

/** Gives the function that stops watching. */
export function watchUncaughtErrors(): (() => void) | undefined {
  if (!isOn()) return;
  const platformHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // A fatal error ends the app, and the native half of Crashlytics reports that by itself.
    if (!isFatal) reportError(error, 'uncaught');
    platformHandler(__DEV__ ? error : withoutText(error, 'uncaught'), isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(platformHandler);
}
