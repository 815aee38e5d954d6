import type { Doubt } from '@/core/records/draft';
import {
  endsWith,
  followedBy,
  isOnly,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  type Rule,
} from '../grammar';
import { trim } from '../prose';
import { runsOn } from '../remarks';
import { is, type Token } from '../tokens';
import { timing } from './timings';

/** A longer title is a speech, and is not copied to a second date. */
export const LONGEST_SHARED_TITLE = 30;

const link = oneOf(
  'cueLink',
  sequence([maybe('pronoun'), several('modal', 1, 3), followedBy('verb', 'verbOrNoun')]),
);
/** "(Remind him in a week) that he has to (spray)", but not the "de" of "de nuevo". */
const leadIn: Rule<unknown> = (tokens, at) => (is(tokens[at], 'again') ? null : link(tokens, at));
/** The "de" of "de aquí a dos semanas" belongs to the date. */
const firstLeadIn = sequence([followedBy(leadIn), notFollowedBy(timing), leadIn]);

/** What follows a reminder's cue, without the words that tie it to the cue. */
export const afterLeadIn = (tokens: Token[]): Token[] => trim(tokens, firstLeadIn);
export const titleOf = (tokens: Token[]): Token[] => trim(tokens, leadIn);
export const hasTitle = (tokens: Token[]): boolean => titleOf(tokens).length > 0;

const runningOn = (word: Token): Token => ({
  ...word,
  text: word.text.toLowerCase(),
  spacing: ' ',
  gap: 'space',
  isBulleted: false,
});

/** "Spray on Monday and on Friday" is one title for two dates, and so is "…and again on Friday". */
export function shareTitles(titles: Token[][]): Token[][] {
  let shared = titles.find((title) => title.length) ?? [];
  return titles.map((own) => {
    if (own.length && !isOnly('again', own)) return (shared = own);
    if (shared.length > LONGEST_SHARED_TITLE) return own;
    return endsWith('again', shared) ? shared : [...shared, ...own.map(runningOn)];
  });
}

const bareRepeat = oneOf('again', sequence(['redo', maybe('again')]));

export function doubtsOfTitle(title: Token[]): Doubt[] {
  if (isOnly(bareRepeat, title)) return ['bareRepeat'];
  return runsOn(title) ? ['twoTasks'] : [];
}
