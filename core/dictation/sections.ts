import type { Language } from '@/core/languages';
import type { Section } from '@/core/records/draft';
import type { Span } from './rows';

export type SectionSpan = Span & { section: Section };
export const CUES = {
  en: /\b(?:(diagnosis)|(recommend)|(buy|purchase)|(remind))\b/gi,
  es: /\b(?:(diagn[oó]stico)|(recomiendo)|(comprar)|(recordar))\b/gi,
};
const ORDER = ['diagnosis', 'recommendations', 'purchases', 'reminders'] as const;

export function splitSections(transcript: string, language: Language): SectionSpan[] {
  const cues = [...transcript.matchAll(CUES[language])].map((match) => ({
    start: match.index,
    section: ORDER[match.slice(1).findIndex(Boolean)] ?? 'diagnosis',
  }));
  return [{ start: 0, section: ORDER[0] }, ...cues]
    .map((cue, index) => ({ ...cue, end: cues[index]?.start ?? transcript.length }))
    .filter(({ start, end }) => end > start);
}
