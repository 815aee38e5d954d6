import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/core/languages';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = {
  en: { translation: en },
  es: { translation: es },
} satisfies Record<Language, unknown>;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  initAsync: false,
  // React renders text as text. The report escapes its own HTML.
  interpolation: { escapeValue: false },
});

// Days are written to stand alone, and Spanish gives them no capital in the middle of a line.
i18n.services.formatter?.add('midLine', (day: string) => day.toLowerCase());
