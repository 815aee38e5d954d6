import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Language } from '@/core/languages';
import { recogniser, type Engine } from './recogniser';
import { speechModule } from './speechModule';

/** Whether dictation works with no signal. `unknown` can only be settled by trying. */
export type Readiness = 'ready' | 'missing' | 'unknown' | 'unsupported';

/** The engines are in the order in which to try them. */
export type SpeechSetup = { readiness: Readiness; engines: Engine[] };

export type Preparation = 'done' | 'underWay' | 'failedDownload' | 'failedTrial';

/** Offline models exist for few regions, so es-CO, say, borrows one of these. */
const USUAL_LOCALES: Record<Language, [string, ...string[]]> = {
  en: ['en-US', 'en-GB'],
  es: ['es-US', 'es-MX', 'es-ES'],
};

const QUERY_MS = 2_000;
const TRIAL_MS = 2_500;

const wait = (milliseconds: number): Promise<null> =>
  new Promise((done) => setTimeout(done, milliseconds, null));

const provenKey = (locale: string): string => `offlineSpeech/${locale}`;

/** The phone's own region first. */
function localesOf(language: Language): [string, ...string[]] {
  const own = getLocales().find(({ languageCode }) => languageCode === language);
  const usual = USUAL_LOCALES[language];
  return own?.regionCode ? [`${language}-${own.regionCode}`, ...usual] : usual;
}

function bestOf(offered: string[], language: Language): string | undefined {
  const wanted = localesOf(language).find((locale) => offered.includes(locale));
  return wanted ?? offered.find((locale) => locale.startsWith(`${language}-`));
}

async function findModel(language: Language): Promise<{ readiness: Readiness; locale?: string }> {
  const speech = speechModule();
  if (!speech || Platform.OS === 'web') return { readiness: 'unsupported' };
  // On some Androids this query never answers.
  const query = speech.getSupportedLocales({}).catch(() => null);
  const offered = await Promise.race([query, wait(QUERY_MS)]);
  if (!offered) return { readiness: 'unknown', locale: USUAL_LOCALES[language][0] };

  const installed = bestOf(offered.installedLocales, language);
  if (Platform.OS === 'android') {
    const locale = installed ?? bestOf(offered.locales, language);
    return { readiness: installed ? 'ready' : locale ? 'missing' : 'unsupported', locale };
  }
  // iOS calls every locale installed, and vouches for on-device work only in its own language.
  const able = speech.supportsOnDeviceRecognition() && getLocales()[0].languageCode === language;
  if (!able || !installed) return { readiness: 'unsupported', locale: installed };
  const proven = await AsyncStorage.getItem(provenKey(installed));
  return { readiness: proven ? 'ready' : 'unknown', locale: installed };
}

export async function speechSetup(language: Language): Promise<SpeechSetup> {
  const [own] = localesOf(language);
  const { readiness, locale = own } = await findModel(language);
  // iOS takes only the locales that it lists; the other services take any region.
  const service = { locale: Platform.OS === 'ios' ? locale : own, onDevice: false };
  const mayWorkOnDevice = readiness === 'ready' || readiness === 'unknown';
  return {
    readiness,
    engines: mayWorkOnDevice ? [{ locale, onDevice: true }, service] : [service],
  };
}

/** Listens for a moment on the device alone. Without its model, iOS fails at once. */
async function tryOnDevice(locale: string): Promise<boolean> {
  if ((await recogniser.allow()) !== 'granted') return false;
  let started = false;
  let failed = false;
  const listening = recogniser.listen({ locale, onDevice: true }, [], (event) => {
    started ||= event.type === 'start';
    failed ||= event.type === 'error' && event.error !== 'no-speech';
  });
  await wait(TRIAL_MS);
  listening.close();
  return started && !failed;
}

/** Android fetches its model, which needs signal. iOS can only be put to the test. */
export async function prepareOffline(language: Language): Promise<Preparation> {
  const { locale = USUAL_LOCALES[language][0] } = await findModel(language);
  if (Platform.OS === 'android') {
    return speechModule()!
      .androidTriggerOfflineModelDownload({ locale })
      .then(
        ({ status }) => (status === 'download_success' ? 'done' : 'underWay'),
        () => 'failedDownload',
      );
  }
  if (!(await tryOnDevice(locale))) return 'failedTrial';
  await AsyncStorage.setItem(provenKey(locale), 'yes');
  return 'done';
}
