import { splitSections, type SectionSpan } from '@/core/dictation/sections';
import type { Language } from '@/core/languages';

/** In characters, far more than the words on either side that can make or unmake a cue. */
const CONTEXT = 300;

/**
 * `splitSections` for a text that changes only near its end, as speech does. It rereads just that
 * end, so the last minute of an hour's dictation costs no more than the first.
 */
export function followSections(language: Language): (words: string) => SectionSpan[] {
  let last = { words: '', spans: [] as SectionSpan[] };
  return (words) => {
    const seam = Math.min(words.length, last.words.length) - 2 * CONTEXT;
    const from = seam - CONTEXT;
    const stands = from > 0 && words.startsWith(last.words.slice(0, seam + CONTEXT));
    const starts = stands
      ? [
          ...last.spans.filter(({ start }) => start < seam),
          ...splitSections(words.slice(from), language)
            .map(({ section, start }) => ({ section, start: start + from }))
            .filter(({ start }) => start >= seam),
        ]
      : splitSections(words, language);
    const spans = starts.map(({ section, start }, index) => {
      return { section, start, end: starts[index + 1]?.start ?? words.length };
    });
    last = { words, spans };
    return spans;
  };
}
