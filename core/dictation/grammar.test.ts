import fc from 'fast-check';
import { amount, numberedName } from './amounts/amounts';
import { extent } from './amounts/numbers';
import { noTiming, openingTiming } from './dates/timings';
import { followedBy, maybe, oneOf, sequence, several } from './grammar';
import { spellOut } from './lexicon';
import { subjectAndModal } from './prose';
import { tokenize } from './tokens';
import { VOCABULARIES } from './vocabulary';

const RULES = [amount, numberedName, extent, noTiming, openingTiming, subjectAndModal];

test.each([
  ['a phrase of several words', sequence(['in', 'digits']), 'in the next 3', 4],
  ['a part left out', sequence([maybe('the'), 'month']), 'march', 1],
  ['a look ahead', sequence(['digits', followedBy('unit'), 'unit', 'of']), '2 kg of', 3],
  ['a repetition', sequence([several('digits', 2, 3), 'unit']), '1 2 3 kg', 4],
])('a choice is found through %s', (_, rule, words, end) => {
  expect(oneOf('weekday', rule)(tokenize(words, 'en'), 0)?.end).toBe(end);
});

test.each(['en', 'es'])('looking ahead never rules out a rule that matches, in %s', (language) => {
  const { roles, values, measures } = VOCABULARIES[language];
  const groups = [
    ...Object.values(roles).map(spellOut),
    ...Object.values(values).map((table) => Object.keys(table).flatMap(spellOut)),
    Object.values(measures).flatMap(spellOut),
  ].filter((phrases) => phrases.length);
  const phrase = fc.oneof(
    { weight: 3, arbitrary: fc.oneof(...groups.map((phrases) => fc.constantFrom(...phrases))) },
    fc.constantFrom('2', '15', '1/2', '4-5', '3/4/2027', 'urea', ','),
  );
  const choices = RULES.map((rule) => oneOf(rule));

  const agree = (phrases) => {
    const tokens = tokenize(phrases.join(' '), language);
    const endsOf = (rules) => rules.map((rule) => tokens.map((_, at) => rule(tokens, at)?.end));
    expect(endsOf(choices)).toEqual(endsOf(RULES));
  };
  fc.assert(fc.property(fc.array(phrase, { maxLength: 30, size: 'max' }), agree), { seed: 5 });
});
