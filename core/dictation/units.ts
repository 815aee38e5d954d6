import type { Language } from '@/core/languages';

const LABELS: Record<Language, Record<string, string[]>> = {
  en: {
    liter: ['liter', 'liters'],
    kg: ['kg', 'kg'],
    bag: ['bag', 'bags'],
    unit: ['unit', 'units'],
  },
  es: {
    liter: ['litro', 'litros'],
    kg: ['kg', 'kg'],
    bulto: ['bulto', 'bultos'],
    unit: ['unidad', 'unidades'],
  },
};
export const unitLabel = (unit: string, quantity: number, language: Language): string =>
  LABELS[language][unit]?.[quantity === 1 ? 0 : 1] ?? unit;
export const readUnit = (typed: string, language: Language): string =>
  Object.entries(LABELS[language]).find(([, labels]) =>
    labels.includes(typed.trim().toLowerCase()),
  )?.[0] ?? typed.trim();
export const commonUnits = (language: Language): string[] => Object.keys(LABELS[language]);
export function rateOf(stored: string): { unit: string; area: 'ha' | 'acre' } | null {
  const [unit, area] = stored.split('/');
  return unit && (area === 'ha' || area === 'acre') ? { unit, area } : null;
}
