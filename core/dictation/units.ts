import { LANGUAGES, type Language } from '@/core/languages';
import { perArea } from './amounts/amounts';
import { read } from './grammar';
import { spellOut } from './lexicon';
import { textOf, tokenize } from './tokens';
import { VOCABULARIES } from './vocabulary';
import type { Area, Phrases } from './vocabulary/terms';

/** The parts of a rate such as "liter/ha". Null for a plain unit. */
export function rateOf(stored: string): { unit: string; area: Area } | null {
  const [, unit, area] = /^(.+)\/(ha|acre)$/.exec(stored) ?? [];
  return unit ? { unit, area: area as Area } : null;
}

function namesOf(unit: string, language: Language): Phrases | undefined {
  const { measures, packs, translatedPacks } = VOCABULARIES[language];
  if (Object.hasOwn(measures, unit)) return measures[unit];
  const name = Object.hasOwn(translatedPacks, unit) ? translatedPacks[unit] : unit;
  return packs.find((names) => names.startsWith(`${name},`));
}

/** The reader's language first, since a record may have been dictated in another. */
const startingWith = (language: Language): Language[] => [
  language,
  ...LANGUAGES.filter((other) => other !== language),
];

/** A stored unit as it reads after this quantity: "liters", "litro por hectárea". */
export function unitLabel(unit: string, quantity: number, language: Language): string {
  const rate = rateOf(unit);
  if (rate) {
    const { roles, areas } = VOCABULARIES[language];
    const [per] = spellOut(roles.per);
    return `${unitLabel(rate.unit, quantity, language)} ${per} ${spellOut(areas[rate.area])[0]}`;
  }
  const names = startingWith(language)
    .map((each) => namesOf(unit, each))
    .find(Boolean);
  return names?.split(', ')[quantity === 1 ? 0 : 1] ?? unit;
}

/** The stored spelling of a typed unit. Text that names no known unit is kept. */
export function readUnit(typed: string, language: Language): string {
  for (const each of startingWith(language)) {
    const tokens = tokenize(typed, each);
    const unit = read('unit', tokens, 0);
    if (unit?.end === tokens.length) return unit.value.name;
    const at = tokens.findIndex((_, at) => at > 0 && perArea(tokens, at)?.end === tokens.length);
    const rate = perArea(tokens, at);
    if (rate) return `${readUnit(textOf(tokens.slice(0, at)), language)}/${rate.value}`;
  }
  return typed.trim();
}

/** The stored units that a picker offers. */
export const commonUnits = (language: Language): string[] => VOCABULARIES[language].commonUnits;
