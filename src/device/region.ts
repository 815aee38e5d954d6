import { getLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '@/core/languages';

/** The first of the phone's languages that the app speaks. */
export const phoneLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((own) => own === languageCode))[0] ??
  'en';

/** The country whose numbers are typed without a country code. */
export const phoneRegion = (): string | undefined => getLocales()[0].regionCode ?? undefined;
