import type { Language } from '@/core/languages';

export const speechHints = (language: Language): string[] =>
  language === 'en'
    ? ['diagnosis', 'recommend', 'buy', 'remind']
    : ['diagnóstico', 'recomiendo', 'comprar', 'recordar'];
