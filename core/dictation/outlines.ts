import { ANY_WORD, bitOf, type Kind, type Terms } from './kinds';
import type { Term } from './lexicon';

type Form = {
  /** What the next word may be. */
  next: Terms;
  /** Whether it may also stop here. */
  mayEnd: boolean;
} & (
  | { shape: 'term'; term: Term }
  | { shape: 'word' }
  | { shape: 'either'; choices: Outline[]; rests: Map<Kind, Outline> }
  | { shape: 'pair'; first: Outline; second: Outline }
);

/**
 * The terms that a rule reads, without its tests of value and punctuation. Words that do not fit
 * the outline cannot match the rule, so it need not be tried. Equal outlines are one object.
 */
export type Outline = Form & { id: number };

const made = new Map<string, Outline>();

function named(name: string, form: Form): Outline {
  const outline = made.get(name) ?? Object.assign(form, { id: made.size });
  made.set(name, outline);
  return outline;
}

export const NO_WORDS = named('no words', { shape: 'word', next: 0n, mayEnd: true });
export const ONE_WORD = named('one word', { shape: 'word', next: ANY_WORD, mayEnd: false });
export const ANY_WORDS = named('any words', { shape: 'word', next: ANY_WORD, mayEnd: true });

export const outlineOfTerm = (term: Term): Outline =>
  named(term, { shape: 'term', next: bitOf(term), mayEnd: false, term });

export function either(outlines: Outline[]): Outline {
  const choices = [...new Set(outlines)];
  if (choices[0] && choices.length === 1) return choices[0];
  const next = choices.reduce((terms, choice) => terms | choice.next, 0n);
  const mayEnd = choices.some((choice) => choice.mayEnd);
  const name = choices.map(({ id }) => id).join('|');
  return named(name, { shape: 'either', next, mayEnd, choices, rests: new Map() });
}

export const optional = (outline: Outline): Outline => either([outline, NO_WORDS]);

function pair(first: Outline, second: Outline): Outline {
  if (first === NO_WORDS) return second;
  if (first === ANY_WORDS || second === NO_WORDS) return first;
  const both = named(`${first.id} ${second.id}`, {
    shape: 'pair',
    next: first.next,
    mayEnd: false,
    first,
    second,
  });
  return first.mayEnd ? either([both, second]) : both;
}

export const inOrder = (outlines: Outline[]): Outline =>
  outlines.reduceRight((rest, first) => pair(first, rest), NO_WORDS);

export const goesOnWith = (outline: Outline, word: Kind): boolean =>
  (outline.next & word.terms) !== 0n;

/** What is left of an outline after a word that it goes on with. */
export function restOf(outline: Outline, word: Kind): Outline {
  switch (outline.shape) {
    case 'word':
      return outline === ANY_WORDS ? ANY_WORDS : NO_WORDS;
    case 'term': {
      const phrases = word.senses.filter(({ term }) => term === outline.term);
      return either(phrases.map(({ length }) => inOrder(Array(length - 1).fill(ONE_WORD))));
    }
    case 'pair':
      return pair(restOf(outline.first, word), outline.second);
    case 'either': {
      const { choices, rests } = outline;
      const rest =
        rests.get(word) ??
        either(choices.filter((each) => goesOnWith(each, word)).map((each) => restOf(each, word)));
      rests.set(word, rest);
      return rest;
    }
  }
}
