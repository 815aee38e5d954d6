import { amount, amountWithUnit } from '../amounts/amounts';
import {
  close,
  endingLength,
  endsWith,
  notFollowedBy,
  oneOf,
  read,
  sequence,
  token,
} from '../grammar';
import { is, isVerb } from '../tokens';
import {
  advice,
  isAfter,
  negatedLeadIn,
  opensClause,
  verbLeadIn,
  type Cue,
  type Spot,
} from './spots';

const beforeProduct = oneOf('preposition', 'determiner', 'qualifier', amount);

const instruction = oneOf(
  'verb',
  sequence(['verbOrNoun', notFollowedBy('goods', 'of', 'and', amount), close(token())]),
  sequence(['verbOrNoun', amountWithUnit]),
);
const plainInstruction = oneOf('verb', sequence(['verbOrNoun', close('object')]));
const instructionLeadIn = oneOf(verbLeadIn, negatedLeadIn);

/** "(Buy 2 liters of fungicide and) spray it early". */
export function instructionCue(spot: Spot): Cue | null {
  const { tokens, at, before, current } = spot;
  const word = tokens[at];
  if (current.section !== 'purchases' || at === current.body || !isVerb(word)) return null;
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
