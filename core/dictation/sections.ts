import type { Language } from '@/core/languages';
import type { Section } from '@/core/records/draft';
import { cueAt, type Cue } from './cues';
import { read } from './grammar';
import type { Span } from './rows';
import { tokenize, type Token } from './tokens';

export type SectionSpan = Span & { section: Section };

/** A cue and the words that it holds for. */
export type Passage = Cue & { end: number };

/** Cuts the tokens at their cues. The first passage is the diagnosis that needs none. */
export function findPassages(tokens: Token[]): Passage[] {
  let current: Passage = { section: 'diagnosis', start: 0, body: 0, end: tokens.length };
  const passages = [current];
  for (let at = 0; at < tokens.length;) {
    const ordinary = read('ordinary', tokens, at);
    const cue = ordinary ? null : cueAt(tokens, at, current);
    if (cue) {
      current.end = cue.start;
      current = { ...cue, end: tokens.length };
      passages.push(current);
    }
    at = Math.max(at + 1, ordinary?.end ?? 0, current.body);
  }
  return passages.filter(({ start, end }) => end > start);
}

/** Which section each part of a transcript goes to. The spans cover all of it, in order. */
export function splitSections(transcript: string, language: Language): SectionSpan[] {
  const tokens = tokenize(transcript, language);
  const passages = findPassages(tokens);
  if (transcript && !passages.length)
    return [{ section: 'diagnosis', start: 0, end: transcript.length }];
  const offsetOf = (at: number): number =>
    at === 0 ? 0 : (tokens[at]?.start ?? transcript.length);
  return passages.map(({ section, start, end }) => ({
    section,
    start: offsetOf(start),
    end: offsetOf(end),
  }));
}
