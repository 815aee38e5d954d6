import { close, endingLength, endsWith, maybe, oneOf, sequence, token } from './grammar';
import { is, isApart, type Token } from './tokens';

// Who is to buy or be reminded. These words are left out, so a name must surely be one.

const CAPITALISED = /^[A-ZÁÉÍÓÚÑ][a-záéíóúüñ]+$/;

const capitalised = token(({ text, senses }) => !senses.length && CAPITALISED.test(text));
const furtherName = maybe(close(oneOf('givenName', capitalised)));
/** "Pedro", "juan carlos", "Mary Otieno". */
const commonName = sequence(['givenName', furtherName]);

/** "The owner", "la señora Quispe", "Mr Otieno". */
export const person = oneOf(
  'person',
  sequence(['formalPerson', furtherName]),
  sequence(['honorific', oneOf(token(), commonName)]),
);

/** "(Remind) Pedro (to)", "(recordarle) a Wilmer (que)". */
export const namedPerson = oneOf(
  sequence([maybe('toPerson'), commonName]),
  sequence(['toPerson', capitalised]),
);

/** "With (Pedro)", "the cow (Rosa)". */
const beforeMention = oneOf('preposition', 'determiner', 'linkingVerb', 'beforeNamesake');
/** "2 liters (Roundup)", "spraying (Roundup)". */
const beforeBrand = oneOf('unit', 'digits', 'number', 'verb', 'verbOrNoun', 'cropEvent');

/** How many of the last words name the subject of the modal that follows: "Pedro (should)". */
export function subjectLength(words: Token[], modal: Token | undefined): number {
  if (!is(modal, 'personalModal') || isApart(modal)) return 0;
  const common = endingLength(commonName, words);
  const length = common || endingLength(capitalised, words);
  const [first, before] = [words[words.length - length], words.slice(0, words.length - length)];
  if (!first || (!isApart(first) && endsWith(beforeMention, before))) return 0;
  if (common) return length;

  // A brand or a disease has a capital too, and so has the first word of all.
  if (first.gap === 'stop') return first.start > 0 ? length : 0;
  const isSubject = is(modal, 'needsSubject') && before.length > 0;
  return isSubject && (isApart(first) || !endsWith(beforeBrand, before)) ? length : 0;
}
