import { UNKNOWN, type Kind } from './kinds';
import { goesOnWith, restOf, type Outline } from './outlines';
import type { Token } from './tokens';

// A rule with many choices looks at the words ahead and tries only the choices that fit them.
// This changes no result. A list is worked out once for each run of kinds of word that is met.

/** A choice, and what is left of its outline after the words so far. */
type Candidate<Choice> = { choice: Choice; outline: Outline };

type Shortlist<Choice> = {
  choices: Choice[];
  candidates: Candidate<Choice>[];
  /** No further word can rule a choice out. */
  isFinal: boolean;
  /** The shorter lists, by the kind of the next word. */
  narrowed: Shortlist<Choice>[];
};

/** Bounds the memory of a server that runs for months. Past it, longer lists are used. */
const MOST_LISTS = 20_000;
let listsMade = 0;

const listOf = <Choice>(candidates: Candidate<Choice>[]): Shortlist<Choice> => ({
  choices: candidates.map(({ choice }) => choice),
  candidates,
  isFinal: candidates.every(({ outline }) => outline.mayEnd),
  narrowed: [],
});

const EMPTY = listOf<never>([]);

function narrow<Choice>({ candidates }: Shortlist<Choice>, word: Kind): Shortlist<Choice> {
  const fitting = candidates.filter(({ outline }) => outline.mayEnd || goesOnWith(outline, word));
  if (!fitting.length) return EMPTY;
  listsMade++;
  return listOf(
    fitting.map(({ choice, outline }) => ({
      choice,
      outline: outline.mayEnd ? outline : restOf(outline, word),
    })),
  );
}

/** Finds the choices whose outline fits the words from `at` on. */
export function shortlister<Choice>(
  candidates: Candidate<Choice>[],
): (tokens: Token[], at: number) => Choice[] {
  const all = listOf(candidates);
  return (tokens, at) => {
    let list = all;
    while (!list.isFinal) {
      const word = (at < tokens.length && tokens[at++]?.kind) || UNKNOWN;
      const known = list.narrowed[word.id];
      if (!known && listsMade >= MOST_LISTS) break;
      list = known ?? (list.narrowed[word.id] = narrow(list, word));
    }
    return list.choices;
  };
}
