import { canBeAny } from '../kinds';
import type { Token } from '../tokens';
import type { Amount } from './amounts';

/** An amount and the words of its product, either of which may be unsaid. */
export type Item = { amount?: Amount; product: Token[] };

const isSmall = canBeAny(['of', 'determiner', 'stateVerb']);
const namesIn = (product: Token[]): string[] =>
  product.filter(({ kind }) => !isSmall(kind)).map(({ word }) => word);

/**
 * Which item of a list "make that 6 bags" corrects: the one that it names, or else the last one in
 * that unit. With no `at`, nothing points to any.
 */
export function findCorrected(items: Item[], meant: Item): { at?: number; isGuess: boolean } {
  const last = items.length - 1;
  const placesOf = (fits: (item: Item) => boolean): number[] =>
    items.flatMap((item, at) => (fits(item) ? at : []));

  const names = namesIn(meant.product);
  if (names.length) {
    const named = placesOf(({ product }) => names.every((name) => namesIn(product).includes(name)));
    const alike = placesOf(({ product }) => namesIn(product)[0] === names[0]);
    const isGuess = named.length ? named.length > 1 : alike.some((at) => at < last);
    return { at: named.at(-1), isGuess };
  }

  const said = items[last]?.amount;
  const unit = meant.amount?.unit?.name;
  if (!unit || unit === said?.unit?.name) return { at: last, isGuess: false };
  const inUnit = placesOf(({ amount }) => amount?.unit?.name === unit);
  // "2 kg of lime, sorry, 2 bags" mends the unit.
  if (said?.quantity === meant.amount?.quantity) return { at: last, isGuess: inUnit.length > 0 };
  return { at: inUnit.at(-1), isGuess: inUnit.length !== 1 || !!said?.unit };
}
