import { endsWith, maybe, oneOf, sequence, several } from '../grammar';
import { canBeAny } from '../kinds';
import { isAfterRest } from '../pauses';
import { connective } from '../prose';
import { is, isApart, type Token } from '../tokens';
import { timing } from './timings';

// "I'll be back on the 20th" after a reminder sounds like one, but is no task for the owner.

const LONGEST_LINK = 3;

/** "Before (the next visit)", "cuando (vuelvo)": it only says when the owner's task is due. */
const link = oneOf('preposition', 'condition');
const loosePlan = sequence(['looseOwnPlan', timing]);
const signOff = sequence([several(connective, 0, 3), maybe(timing), oneOf('ownPlan', loosePlan)]);
const beforeBoundPlan = oneOf('cueLink', 'qualifier', 'joiner');
const mayOpenPlan = canBeAny(['ownPlan', 'looseOwnPlan']);

const opensClause = (tokens: Token[], at: number): boolean =>
  at === 0 || isApart(tokens[at]) || isAfterRest(tokens, at);

/** Whether the adviser starts to speak of their own plans at this word. */
export function opensPlan(tokens: Token[], at: number): boolean {
  if (loosePlan(tokens, at)) return opensClause(tokens, at) || is(tokens[at - 1], 'joiner');
  if (!is(tokens[at], 'ownPlan') || is(tokens[at - 1], 'ownPlan')) return false;
  return isApart(tokens[at]) || !endsWith(link, tokens.slice(Math.max(0, at - LONGEST_LINK), at));
}

export const holdsOwnPlan = (words: Token[]): boolean =>
  words.some(({ kind }, at) => mayOpenPlan(kind) && opensPlan(words, at));

/** Where each sign-off starts, with any date that is said ahead of it. */
export function findSignOffs(tokens: Token[]): Set<number> {
  const starts = new Set<number>();
  if (!holdsOwnPlan(tokens)) return starts;
  for (let at = 0; at < tokens.length;) {
    const mayStart =
      opensClause(tokens, at) ||
      is(tokens[at], 'joiner') ||
      (opensPlan(tokens, at) && !beforeBoundPlan(tokens, at - 1));
    const match = mayStart && signOff(tokens, at);
    if (match) starts.add(at);
    at = match ? match.end : at + 1;
  }
  return starts;
}
