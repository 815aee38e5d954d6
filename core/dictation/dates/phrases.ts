import type { Day } from '@/core/days';
import * as field from '@/core/records/fields';
import { endsWith, maybe, oneOf, sequence } from '../grammar';
import { is, type Token } from '../tokens';
import { furtherDay } from './monthDays';
import { dayNumber } from './places';
import { noTiming, openingTiming, timing, type Timing } from './timings';

/** A timing where it was said, with its date worked out. */
export type Phrase = { timing: Timing; start: number; end: number; day?: Day };

/** Words that only look like a timing are passed over, when they read further than it. */
const skipped = sequence([noTiming], () => undefined);
const openingPhrase = oneOf(openingTiming, skipped);
const laterPhrase = oneOf(timing, skipped);

const listedPhrase = oneOf(
  sequence([furtherDay], ([date]): Timing => ({ date, isListed: true })),
  laterPhrase,
);
const monthAndDay = sequence(['month', maybe('the'), dayNumber]);

/** Whether `at` comes next in a list of days that began with their month: "March 3, 10 and 17". */
function isListed(tokens: Token[], at: number, last: Phrase | undefined): boolean {
  if (!last || at > last.end + (is(tokens[last.end], 'and') ? 1 : 0)) return false;
  const words = tokens.slice(last.start, last.end);
  return tokens[at]?.gap !== 'stop' && (last.timing.isListed || endsWith(monthAndDay, words));
}

/** The date phrases among a reminder's words, in order. */
export function findPhrases(tokens: Token[], visitDate: Day): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length;) {
    const last = phrases.at(-1);
    const rule =
      start === 0 ? openingPhrase : isListed(tokens, start, last) ? listedPhrase : laterPhrase;
    const { value: timing, end = start + 1 } = rule(tokens, start) ?? {};
    const from = ((timing?.isLater || timing?.isListed) && last?.day) || visitDate;
    const day = timing?.date?.find(from);
    const isReal = day === undefined || field.day.safeParse(day).success;
    if (timing && isReal) phrases.push({ timing, start, end, day: day ?? undefined });
    start = end;
  }
  return phrases;
}
