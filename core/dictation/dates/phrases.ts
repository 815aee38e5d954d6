import type { Day } from '@/core/days';
import * as field from '@/core/records/fields';
import { oneOf, sequence } from '../grammar';
import type { Token } from '../tokens';
import { noTiming, openingTiming, timing, type Timing } from './timings';

/** A timing where it was said, with its date worked out. */
export type Phrase = { timing: Timing; start: number; end: number; day?: Day };

const skipped = sequence([noTiming], () => undefined);
const openingPhrase = oneOf(openingTiming, skipped);
const laterPhrase = oneOf(timing, skipped);

/** The date phrases among a reminder's words, in order. */
export function findPhrases(tokens: Token[], visitDate: Day): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const { value: timing, end = start + 1 } =
      (start ? laterPhrase : openingPhrase)(tokens, start) ?? {};
    const from = (timing?.isLater && phrases.at(-1)?.day) || visitDate;
    const day = timing?.date?.find(from);
    const isReal = day === undefined || field.day.safeParse(day).success;
    if (timing && isReal) phrases.push({ timing, start, end, day: day ?? undefined });
    start = end;
  }
  return phrases;
}
