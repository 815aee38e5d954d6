import type { Language } from '@/core/languages';
import type { Section } from '@/core/records/draft';
import { findCues } from './cues/find';
import type { Cue } from './cues/spots';
import type { Span } from './rows';
import { tokenize, type Token } from './tokens';

export type SectionSpan = Span & { section: Section };

/** A cue and the words that it holds for. */
export type Passage = { cue: Cue; end: number };

/** Cuts the tokens at their cues. */
export const findPassages = (tokens: Token[]): Passage[] =>
  findCues(tokens)
    .map((cue, at, cues) => ({ cue, end: cues[at + 1]?.start ?? tokens.length }))
    .filter(({ cue, end }) => end > cue.start);

/** Which section each part of a transcript goes to. The spans cover all of it, in order. */
export function splitSections(transcript: string, language: Language): SectionSpan[] {
  const tokens = tokenize(transcript, language);
  const passages = findPassages(tokens);
  if (transcript && !passages.length)
    return [{ section: 'diagnosis', start: 0, end: transcript.length }];
  const offsetOf = (at: number): number =>
    at === 0 ? 0 : (tokens[at]?.start ?? transcript.length);
  return passages.map(({ cue: { section, start }, end }) => ({
    section,
    start: offsetOf(start),
    end: offsetOf(end),
  }));
}
