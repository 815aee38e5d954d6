import type { Section } from '@/core/records/draft';
import { amount, amountWithUnit } from './amounts/amounts';
import { qualifier } from './amounts/pieces';
import { timing, openingTiming } from './dates/timings';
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
  type Part,
} from './grammar';
import { canBeAny } from './kinds';
import type { Term } from './lexicon';
import { person, subjectAndModal } from './prose';
import { is, isApart, type Token } from './tokens';

/** Where a section opens. Its cue and lead-in run from `start` to `body`. */
export type Cue = { section: Section; start: number; body: number; isMisheard?: boolean };

/** A word that may be a cue, and what was said before it in its sentence since the last cue. */
type Spot = { tokens: Token[]; at: number; before: Token[]; current: Cue };

const LOOK_BACK = 12;

const verbLeadIn = sequence([maybe('preamble'), subjectAndModal]);
const negatedLeadIn = sequence([verbLeadIn, 'negation', several('modal', 0, 3)]);
const nounLeadIn = sequence([
  maybe(sequence([subjectAndModal, 'heading'])),
  maybe(oneOf('my', 'determiner')),
  several('cueAdjective', 0, 2),
]);
const connective = oneOf('joiner', 'filler');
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
const beforeProduct = oneOf('preposition', 'determiner', 'qualifier', amount);

const addressee = oneOf('addressee', person);
const advised = sequence([
  maybe('cueLink'),
  oneOf(addressee, 'pronoun'),
  oneOf('cueLink', followedBy('verb', 'verbOrNoun')),
]);

/** The words that tie a cue to what it introduces. */
const TAILS: Record<Section, Part> = {
  diagnosis: maybe('cueLink'),
  recommendations: maybe(oneOf('cueLink', advised)),
  purchases: maybe(oneOf('cueLink', 'addressee')),
  reminders: maybe(addressee),
};

const dropLast = (tokens: Token[], count: number): Token[] =>
  tokens.slice(0, tokens.length - count);

/** Whether nothing but joining words comes before a lead-in of this length in its clause. */
function opensClause({ tokens, at, before }: Spot, leadIn: number): boolean {
  const rest = dropLast(before, leadIn);
  return !rest.length || isApart(tokens[at - leadIn]) || endsWith(connective, rest);
}

/** Whether the part comes right before a lead-in of this length, with no punctuation between. */
function isAfter(part: Part, { tokens, at, before }: Spot, leadIn: number): boolean {
  return !isApart(tokens[at - leadIn]) && endsWith(part, dropLast(before, leadIn));
}

function open(section: Section, { tokens, at }: Spot, leadIn: number, end: number): Cue {
  const body = tokens[end]?.gap === 'stop' ? end : (read(TAILS[section], tokens, end)?.end ?? end);
  return { section, start: at - leadIn, body };
}

/** The words open a recommendation and are part of it. */
const advice = (start: number): Cue => ({ section: 'recommendations', start, body: start });

function verbCue(spot: Spot): Cue | null {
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
  const doubtful = isApart(tokens[at])
    ? 0
    : endingLength('beforeDoubtfulVerb', leadIn > 1 ? dropLast(before, leadIn) : before);
  if (!doubtful && !isAfter('beforeDoubtfulVerb', spot, leadIn))
    return open(match.value, spot, leadIn, match.end);
  const whole = Math.max(leadIn, doubtful);
  const isCue =
    amountWithUnit(tokens, match.end) ||
    (opensClause(spot, whole) && !is(tokens[at - 1], 'pronoun'));
  return isCue ? open(match.value, spot, whole, match.end) : null;
}

function nounCue(spot: Spot): Cue | null {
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

function looseCue(spot: Spot): Cue | null {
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

const purchaseLine = sequence([
  amountWithUnit,
  maybe('of'),
  notFollowedBy(qualifier, 'joiner', 'cueVerb', 'cueNoun', timing),
  close(token()),
]);

/** "By 2 liters fungicide". */
function misheardCue(spot: Spot): Cue | null {
  const { tokens, at, before } = spot;
  if (!is(tokens[at], 'misheardBuy') || !purchaseLine(tokens, at + 1)) return null;
  const leadIn = endingLength(verbLeadIn, before);
  const clause = before.slice(Math.max(before.findLastIndex(isApart), before.length - 6, 0));
  if (!leadIn && !opensClause(spot, 0) && clause.some((word) => is(word, 'change'))) return null;
  const negated = endingLength(negatedLeadIn, before);
  return negated > leadIn
    ? advice(at - negated)
    : { ...open('purchases', spot, leadIn, at + 1), isMisheard: true };
}

const instruction = oneOf(
  'verb',
  sequence(['verbOrNoun', notFollowedBy('goods', 'of', 'and', amount), close(token())]),
  sequence(['verbOrNoun', amountWithUnit]),
);
const plainInstruction = oneOf('verb', sequence(['verbOrNoun', close('object')]));
const instructionLeadIn = oneOf(verbLeadIn, negatedLeadIn);

/** "(Buy 2 liters of fungicide and) spray it early". */
function instructionCue(spot: Spot): Cue | null {
  const { tokens, at, before, current } = spot;
  const word = tokens[at];
  if (
    current.section !== 'purchases' ||
    at === current.body ||
    !(is(word, 'verb') || is(word, 'verbOrNoun'))
  )
    return null;
  if (
    is(word, 'cueVerb') ||
    (is(word, 'need') && amount(tokens, read('need', tokens, at)?.end ?? at))
  )
    return null;
  const leadIn = endingLength(instructionLeadIn, before);
  if (leadIn || opensClause(spot, 0))
    return instruction(tokens, at) && !isAfter('qualifier', spot, leadIn)
      ? advice(at - leadIn)
      : null;
  // "To spray the beans" and "2 bags of mix" are still about the product.
  const isBound = endsWith(beforeProduct, before) && !is(before.at(-1), 'unit');
  return !isBound && plainInstruction(tokens, at) ? advice(at) : null;
}

const untitled = several(
  oneOf(openingTiming, 'cueLink', 'joiner', 'filler', 'correction', 'modal', 'pronoun'),
  0,
  10,
);
const anotherDate = sequence([
  oneOf('joiner', followedBy(token(isApart))),
  timing,
  maybe('cueLink'),
]);

/** "Remind him (in a week) to buy diesel": the cue word opens the reminder's title. */
function opensTitle({ tokens, current }: Spot, cue: Cue): boolean {
  if (current.section !== 'reminders' || cue.section === 'reminders') return false;
  const first = tokens[cue.start];
  const said = tokens.slice(Math.max(current.body, cue.start - LOOK_BACK), cue.start);
  if (first?.gap === 'stop') return false;
  if (said.length === cue.start - current.body && untitled(said, 0)?.end === said.length)
    return cue.section !== 'diagnosis' || !said.length;
  if (cue.section !== 'purchases') return false;
  return (!isApart(first) && endsWith(anotherDate, said)) || is(first, 'cueLink');
}

/** The cue whose own word is at `at`, if that word is a cue here. */
function cueAt(tokens: Token[], at: number, current: Cue): Cue | null {
  const recent = tokens.slice(Math.max(current.body, at - LOOK_BACK), at + 1);
  const before = recent.slice(
    Math.max(
      0,
      recent.findLastIndex(({ gap }) => gap === 'stop'),
    ),
    -1,
  );
  const spot = { tokens, at, before, current };
  const cue =
    nounCue(spot) ?? verbCue(spot) ?? looseCue(spot) ?? misheardCue(spot) ?? instructionCue(spot);
  return cue && !opensTitle(spot, cue) ? cue : null;
}

const CUE_TERMS: Term[] = ['cueVerb', 'cueNoun', 'looseCue', 'buying', 'misheardBuy'];
const mayBeCue = canBeAny(CUE_TERMS);
const mayEndPurchases = canBeAny([...CUE_TERMS, 'verb', 'verbOrNoun']);

/** Every cue in spoken order, after the diagnosis that needs none. */
export function findCues(tokens: Token[]): Cue[] {
  let current: Cue = { section: 'diagnosis', start: 0, body: 0 };
  let readTo = 0;
  const cues = [current];
  tokens.forEach(({ senses, gap, kind }, at) => {
    if (at < readTo || !senses.length) return;
    readTo = read('ordinary', tokens, at)?.end ?? at;
    const mayOpen = current.section === 'purchases' ? mayEndPurchases : mayBeCue;
    const cue = readTo === at && gap !== 'glued' && mayOpen(kind) && cueAt(tokens, at, current);
    if (!cue) return;
    cues.push(cue);
    current = cue;
    readTo = cue.body;
  });
  return cues;
}
