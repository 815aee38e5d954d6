import { fold } from '@/core/text';

/**
 * The words of a recording. Recognisers disagree on what a result covers: a segment, all that was
 * said so far, or a new phrase that silently takes the last one's place.
 */
export type Heard = {
  /** No later result can change this. */
  settled: string;
  /** The phrase before the current one. A later result may turn out to include it. */
  previous: string;
  /** Whether the recogniser itself closed `previous`. */
  previousIsFinal: boolean;
  /** The phrase being spoken, as last guessed. */
  partial: string;
};

export type Result = { text: string; final: boolean; afterPause: boolean };

const lines = (...parts: string[]): string => parts.filter(Boolean).join('\n');

const wordsOf = (text: string): string[] =>
  fold(text)
    .split(/[\s.,;:!?¿¡]+/)
    .filter(Boolean);

const opensWith = (text: string, opening: string): boolean =>
  wordsOf(text).join(' ').startsWith(wordsOf(opening).join(' '));

export const heardSoFar = (settled: string): Heard => ({
  settled,
  previous: '',
  previousIsFinal: true,
  partial: '',
});

export const textOf = ({ settled, previous, partial }: Heard): string =>
  lines(settled, previous, partial);

/** Tells a new phrase from a better guess at the same one. In doubt it keeps both. */
function isNewPhrase(partial: string, { text, final, afterPause }: Result): boolean {
  if (opensWith(text, partial)) return false;
  if (final || !afterPause) {
    // A better guess is never much shorter, unless it writes numbers as digits or drops its tail.
    return text.length * 2 < partial.length && !/\d/.test(text) && !opensWith(partial, text);
  }
  const [before, after] = [wordsOf(partial), wordsOf(text)];
  const known = new Set(after);
  const shared = before.filter((word) => known.has(word)).length / before.length;
  return after.length > before.length ? shared < 0.5 : shared <= 0.5;
}

const closePhrase = ({ settled, previous, partial }: Heard, final: boolean): Heard => ({
  settled: lines(settled, previous),
  previous: partial,
  previousIsFinal: final,
  partial: '',
});

export function hear(before: Heard, result: Result): Heard {
  const text = result.text.trim();
  // An empty final closes the phrase as it was last guessed.
  if (!text) return result.final && before.partial ? closePhrase(before, true) : before;

  const fresh = before.partial && isNewPhrase(before.partial, { ...result, text });
  const heard = fresh ? closePhrase(before, false) : before;
  const mayRepeat = !heard.previousIsFinal || (result.final && !heard.partial);
  const previous = mayRepeat && opensWith(text, heard.previous) ? '' : heard.previous;
  const next = { ...heard, previous, partial: text };
  return result.final ? closePhrase(next, true) : next;
}
