import { endsWith, maybe, oneOf, sequence, several, where } from '../grammar';
import { canBeAny } from '../kinds';
import { subjectAndModal } from '../prose';
import type { Token } from '../tokens';
import { amountWithUnit } from './amounts';

// "5 kg of copper or, if there is none, 2 liters of Score" is one purchase, not two.

/** "Or if (there is none)", "failing that". */
export const fallback = oneOf('otherwise', sequence(['or', 'condition']));

export const buy = where('cueVerb', (section) => section === 'purchases');
/** "If not, buy" goes on with the same line. */
export const buyInstead = sequence([oneOf('or', 'otherwise'), subjectAndModal, buy]);

const bareOr = sequence(['or', several(oneOf('about', 'pronoun', 'modal'), 0, 3), maybe(buy)]);
const otherAmount = sequence([bareOr, amountWithUnit]);
const mayOffer = canBeAny(['or', 'otherwise']);
const hasOffer = (words: Token[]): boolean => words.some(({ kind }) => mayOffer(kind));

/** Whether the words lead to something that can be bought instead. */
export const leadsToChoice = (words: Token[]): boolean =>
  hasOffer(words) && (endsWith(bareOr, words) || words.some((_, at) => fallback(words, at)));

/** Whether a product holds a second choice, to which the line's amount may not apply. */
export const holdsChoice = (product: Token[]): boolean =>
  product.some((_, at) => otherAmount(product, at));
