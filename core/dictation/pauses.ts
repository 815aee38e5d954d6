import { endingLength, endsWith, oneOf, sequence } from './grammar';
import { connective } from './prose';
import { is, isVerb, type Token } from './tokens';

// People pause between sentences and also in the middle of one. The words tell which it is.

const LONGEST_LEAD = 5;

const wordsBefore = (tokens: Token[], at: number): Token[] =>
  tokens.slice(Math.max(0, at - LONGEST_LEAD), at);

const leadsOn = oneOf(
  'unfinished',
  'preposition',
  'determiner',
  'qualifier',
  'condition',
  'cueLink',
  'joiner',
  'or',
  'pronoun',
  'modal',
  'negation',
  'stateVerb',
  'preamble',
  'beforeOrdinaryVerb',
  'beforeDoubtfulVerb',
);
const betterTo = oneOf('modal', sequence([connective, 'comparative']));
const verdict = sequence([
  oneOf('linkingVerb', 'stateVerb', 'pronoun'),
  oneOf('comparative', sequence(['degree', 'comparative'])),
]);

/** Whether "better" has just closed a clause ("they are not better") and not opened one. */
export function isAfterVerdict(tokens: Token[], at: number): boolean {
  const last = at > 0 ? tokens[at - 1] : undefined;
  if (last?.gap !== 'space' || !is(last, 'comparative')) return false;
  if (tokens[at]?.gap === 'pause') return !is(tokens[at - 2], 'joiner');
  const before = wordsBefore(tokens, at);
  if (endingLength(betterTo, before) > 1) return false;
  // Before a verb it needs one of its own: "están mucho mejor (compre)", not "hay roya mejor (compre)".
  return !isVerb(tokens[at]) || endsWith(verdict, before);
}

/** "No need… (to)". */
const endsMidPhrase = (words: Token[]): boolean =>
  words.some(({ senses }, at) => senses.some(({ length }) => at + length > words.length));

/** Whether the speaker paused before `at`, after words that a clause can end with. */
export function isAfterRest(tokens: Token[], at: number): boolean {
  if (at === 0 || tokens[at]?.gap !== 'pause') return false;
  const before = wordsBefore(tokens, at);
  if (endsMidPhrase(before)) return false;
  if (isAfterVerdict(tokens, at) || endsWith('finished', before)) return true;
  // "Check… the traps", "come… back"
  const completesVerb = is(tokens[at], 'determiner') || is(tokens[at], 'manner');
  return !endsWith(leadsOn, before) && !(isVerb(tokens[at - 1]) && completesVerb);
}
