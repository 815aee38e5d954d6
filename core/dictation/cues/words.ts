import { amount, amountWithUnit } from '../amounts/amounts';
import { qualifier } from '../amounts/pieces';
import { timing } from '../dates/timings';
import {
  close,
  endingLength,
  endsWith,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  read,
  sequence,
  several,
  token,
} from '../grammar';
import { connective, subjectAndModal } from '../prose';
import { is, isApart } from '../tokens';
import {
  advice,
  dropLast,
  isAfter,
  negatedLeadIn,
  open,
  opensClause,
  verbLeadIn,
  type Cue,
  type Spot,
} from './spots';

// Whether a cue word is a cue where it stands, or only in ordinary use.

const nounLeadIn = sequence([
  maybe(sequence([subjectAndModal, 'heading'])),
  maybe(oneOf('my', 'determiner')),
  several('cueAdjective', 0, 2),
]);
const announcement = close(sequence([maybe('cueFor'), 'cueIs']));
const headingEnd = sequence([close('cueFor'), followedBy(token(isApart))]);
const pastEnding = close('afterOrdinary');
const ordinaryEnding = oneOf(pastEnding, close('cueIs'));
const beforeOrdinary = oneOf(
  'pronoun',
  'determiner',
  'negation',
  'preposition',
  'beforeOrdinaryVerb',
);
export function verbCue(spot: Spot): Cue | null {
  const { tokens, at, before } = spot;
  const match = read('cueVerb', tokens, at);
  if (!match || ordinaryEnding(tokens, match.end)) return null;
  const leadIn = endingLength(verbLeadIn, before);
  if ([0, leadIn].some((length) => isAfter('beforeOrdinaryVerb', spot, length))) return null;

  const negated = isApart(tokens[at]) ? 0 : endingLength(negatedLeadIn, before);
  if (negated > leadIn) {
    const isAdvice = match.value === 'purchases' || match.value === 'recommendations';
    return isAdvice && !isAfter('beforeOrdinaryVerb', spot, negated) ? advice(at - negated) : null;
  }
  // The "that" of "scratch that" does not lead to the verb.
  const isRestart = isAfter('correction', spot, leadIn);
  const doubtful = isApart(tokens[at])
    ? 0
    : endingLength('beforeDoubtfulVerb', leadIn > 1 ? dropLast(before, leadIn) : before);
  if (isRestart || (!doubtful && !isAfter('beforeDoubtfulVerb', spot, leadIn)))
    return open(match.value, spot, leadIn, match.end);
  const whole = Math.max(leadIn, doubtful);
  const isCue =
    amountWithUnit(tokens, match.end) ||
    (opensClause(spot, whole) && !is(tokens[at - 1], 'pronoun'));
  return isCue ? open(match.value, spot, whole, match.end) : null;
}

export function nounCue(spot: Spot): Cue | null {
  const { tokens, at, before } = spot;
  const match = read('cueNoun', tokens, at);
  if (!match) return null;
  const leadIn = isApart(tokens[at]) ? 0 : endingLength(nounLeadIn, before);
  const lead = tokens.slice(at - leadIn, at);
  const announced = announcement(tokens, match.end);
  const end = announced?.end ?? headingEnd(tokens, match.end)?.end ?? match.end;
  const cue = open(match.value, spot, leadIn, end);
  if (tokens[end]?.spacing.includes(':')) return cue;

  if (pastEnding(tokens, match.end)) return null;
  // Unlike the other nouns, a bare "reminder" is hardly ever talked about.
  if (match.value === 'reminders' && !leadIn) return cue;
  if (isAfter('beforeOrdinaryNoun', spot, leadIn) || endsWith('beforeOrdinaryNoun', lead))
    return null;
  const isMentioned = is(lead[0], 'determiner') && !announced && !opensClause(spot, leadIn);
  return isMentioned && !amountWithUnit(tokens, end) ? null : cue;
}

export function looseCue(spot: Spot): Cue | null {
  const { tokens, at, before, current } = spot;
  const match = read('looseCue', tokens, at);
  if (match) {
    const isCounted = amount(tokens, match.end) && !endsWith(beforeOrdinary, before);
    return opensClause(spot, 0) || isCounted ? open(match.value, spot, 0, match.end) : null;
  }
  const buying = read('buying', tokens, at);
  if (!buying || current.section !== 'recommendations') return null;
  const isAdvised = at === current.body || (opensClause(spot, 0) && amount(tokens, buying.end));
  return isAdvised ? open('purchases', spot, 0, buying.end) : null;
}

export const purchaseLine = sequence([
  amountWithUnit,
  maybe('of'),
  notFollowedBy(qualifier, 'joiner', 'cueVerb', 'cueNoun', timing),
  close(token()),
]);

const CHANGE_REACH = 6;
/** "The lower leaves", but not "a drop in yield". */
const described = sequence(['determiner', 'change', notFollowedBy('preposition')]);

/** "Reduce the dose (by)", even with a pause between. */
function followsChange({ tokens, at, current }: Spot): boolean {
  const earliest = Math.max(current.body, at - CHANGE_REACH);
  for (let each = at - 1; each >= earliest && !isApart(tokens[each + 1]); each--)
    if (is(tokens[each], 'change') && !(each > 0 && described(tokens, each - 1))) return true;
  return false;
}

/** "By 2 liters fungicide". */
export function misheardCue(spot: Spot): Cue | null {
  const { tokens, at, before } = spot;
  if (!is(tokens[at], 'misheardBuy') || !purchaseLine(tokens, at + 1)) return null;
  const leadIn = endingLength(verbLeadIn, before);
  if (!leadIn && !endsWith(connective, before) && followsChange(spot)) return null;
  const negated = endingLength(negatedLeadIn, before);
  return negated > leadIn
    ? advice(at - negated)
    : { ...open('purchases', spot, leadIn, at + 1), isMisheard: true };
}
