import type { Day } from '@/core/days';
import * as field from '@/core/records/fields';
import { type Match } from '../grammar';
import type { Token } from '../tokens';
import { noTiming, openingTiming, timing, type Timing } from './timings';

/** A timing where it was said, with its date worked out. */
export type Phrase = Timing & { start: number; end: number; day?: Day };

function readTiming(tokens: Token[], at: number): Match<Timing | null> {
  if (!tokens[at]?.senses.length) return { value: null, end: at + 1 };
  const found = (at === 0 ? openingTiming : timing)(tokens, at);
  const other = noTiming(tokens, at);
  if (found && (!other || found.end >= other.end)) return found;
  return { value: null, end: other?.end ?? at + 1 };
}

/** The date phrases among a reminder's words, in order. */
export function findPhrases(tokens: Token[], visitDate: Day): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const { value, end } = readTiming(tokens, start);
    const from = (value?.isLater && phrases.at(-1)?.day) || visitDate;
    const day = value?.date?.find(from);
    const isReal = day === undefined || field.day.safeParse(day).success;
    if (value && isReal) phrases.push({ ...value, start, end, day: day ?? undefined });
    start = end;
  }
  return phrases;
}
