import {
  clauseEnd,
  followedBy,
  maybe,
  notFollowedBy,
  oneOf,
  sequence,
  several,
  token,
} from '../grammar';
import { amount } from './amounts';
import { extent } from './numbers';

const roughly = several('about', 0, 2);

/** "40 dollars", "$40", "un millón de pesos". */
const money = oneOf(
  sequence([extent, maybe('of'), 'money']),
  sequence(['currencySign', extent, maybe('money')]),
);

/** "A bag", "el bulto". In "a bag of lime" the next purchase has begun. */
const perUnit = oneOf('apiece', sequence([oneOf('per', 'the'), 'unit', notFollowedBy('of')]));

const noProduct = followedBy(
  clauseEnd,
  token(({ gap }) => gap === 'pause'),
  'joiner',
  'qualifier',
  amount,
);

/** What a product costs. It stays with the product, and its number is no amount to buy. */
export const price = oneOf(
  sequence([maybe(oneOf('costs', 'beforePrice', 'atRate')), roughly, money, maybe(perUnit)]),
  sequence(['costs', amount, oneOf(perUnit, noProduct)]),
  sequence(['atRate', roughly, extent, perUnit]),
);
