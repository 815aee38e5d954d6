import { amount, amountWithUnit, numberedName } from '../amounts/amounts';
import { buyInstead } from '../amounts/choices';
import { buyAgain } from '../amounts/pieces';
import { openingTiming, timing } from '../dates/timings';
import {
  endsWith,
  followedBy,
  isOnly,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  token,
} from '../grammar';
import { canBeAny } from '../kinds';
import type { Term } from '../lexicon';
import { isAfterRest, isAfterVerdict } from '../pauses';
import { subjectLength } from '../people';
import { is, isApart, type Token } from '../tokens';
import { instructionCue } from './instructions';
import { advice, dropLast, type Cue, type Spot } from './spots';
import { looseCue, misheardCue, nounCue, verbCue } from './words';

const LOOK_BACK = 12;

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
  if (said.length === cue.start - current.body && isOnly(untitled, said))
    return cue.section !== 'diagnosis' || !said.length;
  if (cue.section !== 'purchases') return false;
  return (!isApart(first) && endsWith(anotherDate, said)) || is(first, 'cueLink');
}

/** The lead-in takes in a name: "Pedro should buy". */
function withSubject({ tokens, at, before }: Spot, cue: Cue): Cue {
  const length = subjectLength(dropLast(before, at - cue.start), tokens[cue.start]);
  if (!length) return cue;
  const start = cue.start - length;
  return cue.body === cue.start ? advice(start) : { ...cue, start };
}

/** Whether the words before `at` are over, and so can neither lead in to a cue nor undo it. */
const startsAfresh = (tokens: Token[], at: number): boolean =>
  isAfterVerdict(tokens, at) || (isAfterRest(tokens, at) && !is(tokens[at], 'personalModal'));

function spotAt(tokens: Token[], at: number, current: Cue, isCueWord: boolean): Spot {
  const earliest = Math.max(current.body, at - LOOK_BACK);
  let start = at;
  // A verb may still be part of a product: "two rolls of plastic… mulch".
  while (
    start > earliest &&
    tokens[start]?.gap !== 'stop' &&
    !(isCueWord && startsAfresh(tokens, start))
  )
    start--;
  return { tokens, at, before: tokens.slice(start, at), current };
}

/** The cue whose own word is at the spot, if that word is a cue here. */
function cueAt(spot: Spot): Cue | null {
  const cue =
    nounCue(spot) ?? verbCue(spot) ?? looseCue(spot) ?? misheardCue(spot) ?? instructionCue(spot);
  return cue && !opensTitle(spot, cue) ? withSubject(spot, cue) : null;
}

/** "The purchase order", and the verb of "make that 3 liters". */
const noCue = oneOf(
  'ordinary',
  sequence(['correction', notFollowedBy(numberedName), followedBy(amount)]),
);
/** "Actually make the urea (6 bags)". */
const namedCorrection = sequence([
  'correction',
  followedBy(sequence([notFollowedBy('cueVerb', 'verb', 'verbOrNoun'), token(), amountWithUnit])),
]);
const noCueInPurchases = oneOf(noCue, namedCorrection, buyAgain, buyInstead);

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
    const isBuying = current.section === 'purchases';
    readTo = (isBuying ? noCueInPurchases : noCue)(tokens, at)?.end ?? at;
    const mayOpen = isBuying ? mayEndPurchases : mayBeCue;
    if (readTo > at || gap === 'glued' || !mayOpen(kind)) return;
    const cue = cueAt(spotAt(tokens, at, current, mayBeCue(kind)));
    if (!cue) return;
    cues.push(cue);
    current = cue;
    readTo = cue.body;
  });
  return cues;
}
