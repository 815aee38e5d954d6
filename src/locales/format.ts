import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { plusDays, toDate, type Day, type Instant } from '@/core/days';
import type { Language } from '@/core/languages';
import { capitalize } from '@/core/text';
import { writeNumber } from '@/core/typed';
import { i18n } from './i18n';

const DAY_STYLES = {
  /** Jan 6 */
  short: { day: 'numeric', month: 'short' },
  /** Wed, Jan 6 */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Jan 6, 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed, Jan 6, 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday, January 6 */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 6, 2027: in a sentence, or to be read aloud. */
  spelled: { day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jan 6, 9:41 AM */
  time: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

export type Format = {
  language: Language;
  locale: string;
  day(day: Day, style: Exclude<DayStyle, 'time'>): string;
  /** "Today", "Tomorrow" or "Yesterday"; else the date, with its year if that is another one. */
  nearDay(day: Day, today: Day): string;
  moment(instant: Instant): string;
  number(value: number): string;
  /** A number as a form's field starts with it. Null is empty. */
  typed(value: number | null): string;
};

function createFormat(language: Language): Format {
  // The phone's region decides the order of a date and the decimal mark, if it speaks the language.
  const locale =
    getLocales().find((each) => each.languageCode === language)?.languageTag ?? language;
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
  const decimalMark = numbers.format(0.5).charAt(1);

  // Making a formatter costs far more than using one.
  const dates: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};
  const write = (date: Date, style: DayStyle): string =>
    capitalize((dates[style] ??= new Intl.DateTimeFormat(locale, DAY_STYLES[style])).format(date));

  return {
    language,
    locale,
    day: (day, style) => write(toDate(day), style),
    nearDay(day, today) {
      const t = i18n.getFixedT(language);
      if (day === today) return t('common.today');
      if (day === plusDays(today, 1)) return t('common.tomorrow');
      if (day === plusDays(today, -1)) return t('common.yesterday');
      return write(toDate(day), day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'date');
    },
    moment: (instant) => write(new Date(instant), 'time'),
    number: (value) => numbers.format(value),
    typed: (value) => (value === null ? '' : writeNumber(value, decimalMark)),
  };
}

const formats: Partial<Record<Language, Format>> = {};

export const formatFor = (language: Language): Format =>
  (formats[language] ??= createFormat(language));

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

const currentFormat = (): Format => formatFor(i18n.language as Language);

export const useFormat = (): Format => useSyncExternalStore(onLanguageChange, currentFormat);
