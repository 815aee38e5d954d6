import type { Day } from '@/core/days';
import type { Doubt } from '@/core/records/draft';
import { advance } from '@/core/recurrence';
import { endingLength } from '../grammar';
import { correction, splitAt, trim, trimEnd } from '../prose';
import { opensRemark } from '../remarks';
import { rowsOfAll, type SortedRow } from '../rows';
import { is, isApart, isVerb, spanOf, textOf, type Token } from '../tokens';
import { days } from '../vocabulary/terms';
import { plus } from './calendar';
import { inDays } from './lengths';
import { findPhrases, type Phrase } from './phrases';
import { findSignOffs, holdsOwnPlan } from './signOffs';
import { endsRepeat, recurrenceOf } from './timings';
import {
  afterLeadIn,
  doubtsOfTitle,
  hasTitle,
  LONGEST_SHARED_TITLE,
  shareTitles,
  titleOf,
} from './titles';

type Reminder = {
  /** Everything that was said for it. */
  words: Token[];
  title: Token[];
  /** The phrase that gives its first day, and the one that makes it repeat. */
  dated?: Phrase;
  repeated?: Phrase;
};

const DEFAULT_WAIT = days(7);
const LAST_DAY = '2199-12-31';

/** How surely a new task starts at this word. 0 when nothing says so. */
function partingAt(words: Token[], at: number): number {
  const [before, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (word?.gap === 'stop') return 6;
  if (is(word, 'joiner'))
    return isApart(word) || !is(word, 'and') || is(next, 'joiner')
      ? 5
      : isVerb(next) || is(next, 'cueLink')
        ? 3
        : 2;
  if (word?.gap === 'comma') return 4;
  const isBound = is(before, 'joiner') || is(before, 'determiner') || is(before, 'preposition');
  return word?.gap === 'pause' || (is(word, 'verb') && !isBound) ? 1 : 0;
}

const isPartedWithin = (words: Token[]): boolean => words.some((_, at) => partingAt(words, at) > 1);

/** Where the words between two dates pass from one task to the next. Null if they do not. */
function findParting(
  current: Reminder,
  between: Token[],
  opening: Token | undefined,
  nextHasWords: boolean,
): number | null {
  const isTitled = hasTitle(current.title.slice(0, LONGEST_SHARED_TITLE));
  const endsApart = isApart(opening) || is(between.at(-1), 'joiner');
  const [titleStart] = titleOf(between);
  let [best, surest] = [0, 0];
  const first = isTitled ? 0 : between.findIndex((word) => word === titleStart) + 1;
  for (let at = first; at < between.length; at++) {
    const sureness = partingAt(between, at);
    if (sureness > surest) [best, surest] = [at, sureness];
  }
  if (opening?.gap === 'stop' || (endsApart && (nextHasWords || !surest))) return between.length;
  if (isTitled) return surest < 4 && (partingAt(between, 0) || isVerb(between[0])) ? 0 : best;
  if (nextHasWords && surest < 4) return between.length;
  return surest ? best : null;
}

/** Whether the phrase adds to the reminder's timing, as a start does to a repeat. */
function completes(
  { dated, repeated, title }: Reminder,
  phrase: Phrase,
  between: Token[],
  nextHasWords: boolean,
): boolean {
  if (!dated && !repeated) return true;
  if (phrase.timing.isStart && repeated) return true;
  if ((phrase.day && dated) || (phrase.timing.period && repeated)) return false;
  const isTitled = hasTitle(title.slice(0, LONGEST_SHARED_TITLE));
  const isParted = isPartedWithin(between);
  if (!hasTitle(between)) return !(nextHasWords && isParted && isTitled);
  // In "tomorrow to spray and then every week" the joining words lead to no other task.
  const repeatsIt = !!phrase.timing.period && !phrase.day && !isPartedWithin(trimEnd(between));
  return (!isParted || repeatsIt) && !nextHasWords && !(isTitled && isVerb(between[0]));
}

function append(reminder: Reminder, words: Token[], isTitle = true): void {
  for (const word of words) {
    reminder.words.push(word);
    if (isTitle) reminder.title.push(word);
  }
}

function addPhrase(reminder: Reminder, phrase: Phrase, words: Token[]): void {
  if (phrase.day) reminder.dated = phrase;
  if (phrase.timing.period) reminder.repeated = phrase;
  append(reminder, words, !!phrase.timing.isKept);
}

/** Shares the words out among the date phrases. Each title may stand before or after its date. */
function group(tokens: Token[], phrases: Phrase[]): Reminder[] {
  let current: Reminder = { words: [], title: [] };
  const reminders = [current];
  let readTo = 0;
  phrases.forEach((phrase, index) => {
    const between = tokens.slice(readTo, phrase.start);
    const words = tokens.slice(phrase.start, phrase.end);
    const following = tokens.slice(phrase.end, phrases[index + 1]?.start);
    const nextHasWords =
      hasTitle(following) &&
      following[0]?.gap !== 'stop' &&
      !is(following[0], 'joiner') &&
      (!is(following[0], 'preposition') || is(following[0], 'cueLink'));
    readTo = phrase.end;

    const withdrawn = index > 0 ? endingLength(correction, between) : 0;
    if (withdrawn || completes(current, phrase, between, nextHasWords)) {
      const title = between.slice(0, between.length - withdrawn);
      append(current, index === 0 || hasTitle(title) ? title : []);
      return addPhrase(current, phrase, words);
    }
    const parting = findParting(current, between, words[0], nextHasWords);
    if (parting === null) return append(current, [...between, ...words]);
    append(current, between.slice(0, parting));
    current = { words: [], title: [] };
    reminders.push(current);
    append(current, between.slice(parting));
    addPhrase(current, phrase, words);
  });
  append(current, tokens.slice(readTo));
  return reminders;
}

function dueDateOf({ dated, repeated }: Reminder, visitDate: Day): Day {
  if (dated?.day) return dated.day;
  const period = repeated?.timing.period ?? DEFAULT_WAIT;
  const recurrence = recurrenceOf(period);
  const day =
    recurrence === 'none'
      ? plus(visitDate, inDays(period) < 1 ? days(1) : period)
      : advance(visitDate, recurrence);
  return day < LAST_DAY ? day : LAST_DAY;
}

function toRow(reminder: Reminder, title: Token[], visitDate: Day): SortedRow {
  const { dated, repeated, words } = reminder;
  const period = repeated?.timing.period;
  const recurrence = period ? recurrenceOf(period) : 'none';
  const doubts: Doubt[] = [];
  if (!dated && !repeated) doubts.push('defaultDate');
  const dueDate = dueDateOf(reminder, visitDate);
  if (dueDate < visitDate || dated?.timing.date?.isGuess || period?.isGuess)
    doubts.push('dateGuess');
  if (repeated && recurrence === 'none') doubts.push('oddRepeat');
  else if (period && endsRepeat(title, period)) doubts.push('endlessRepeat');
  doubts.push(...doubtsOfTitle(title));
  if (holdsOwnPlan(words)) doubts.push('remindMe');
  return {
    section: 'reminders',
    title: textOf(title),
    dueDate,
    recurrence,
    doubts,
    source: spanOf(trim(words)),
  };
}

function readTasks(tokens: Token[], visitDate: Day): SortedRow[] {
  // The "I will" of a sign-off is kept among its words, which it marks.
  const words = holdsOwnPlan(tokens) ? trim(tokens) : afterLeadIn(tokens);
  if (!words.length) return [];
  const reminders = group(words, findPhrases(words, visitDate));
  const said = reminders.map(({ title }) => titleOf(title));
  const titles = shareTitles(said);
  return reminders.map((reminder, index) => {
    // "Every Monday and Thursday" repeats on both days.
    if (index > 0 && !(said[index]?.length && said[index - 1]?.length)) {
      const { dated, repeated } = reminders[index - 1] ?? {};
      if (dated === repeated) reminder.repeated ??= repeated;
    }
    return toRow(reminder, titles[index] ?? [], visitDate);
  });
}

/** A sign-off, or a new order or a remark after a whole order, is a task of its own, dated or not. */
export function readReminders(tokens: Token[], visitDate: Day): SortedRow[] {
  const signOffs = findSignOffs(tokens);
  let hasOrder = false;
  const parts = splitAt(tokens, (_, at) => {
    const word = tokens[at];
    hasOrder ||= isVerb(tokens[at - 1]) || signOffs.has(at - 1);
    if (signOffs.has(at)) return true;
    if (!hasOrder || word?.gap === 'space') return false;
    const isNewSentence =
      word?.gap === 'stop' || word?.isBulleted || (word?.gap === 'pause' && is(word, 'also'));
    const startsAnother =
      opensRemark(tokens, at) || (!!isNewSentence && isVerb(titleOf(tokens.slice(at, at + 6))[0]));
    hasOrder = !isNewSentence && !startsAnother;
    return startsAnother;
  });
  return rowsOfAll(parts, (part) => readTasks(part, visitDate));
}

export const defaultDueDate = (visitDate: Day): Day =>
  dueDateOf({ words: [], title: [] }, visitDate);
