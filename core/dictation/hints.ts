import type { Language } from '@/core/languages';
import { unitLabel } from './units';
import { VOCABULARIES } from './vocabulary';

/** The cue words and the usual units, to prime a speech recogniser with. */
export function speechHints(language: Language): string[] {
  const { spokenCues, commonUnits, areas } = VOCABULARIES[language];
  const units = commonUnits.map((unit) => unitLabel(unit, 2, language));
  return [...spokenCues, ...units, ...areas.ha.split(', ').slice(0, 1)];
}
