import { UNKNOWN, type Kind } from './kinds';
import { goesOnWith, NO_WORDS, restOf, type Outline } from './outlines';
import type { Token } from './tokens';

// A rule with many choices looks at the words ahead and tries only the choices that fit them.
// This changes no result. The lists are the states of an automaton, made as they are first needed.

/** A choice by its place among the others, and what is left of its outline after the words so far. */
type Candidate = { place: number; outline: Outline };

type Shortlist<Choice> = {
  choices: Choice[];
  candidates: Candidate[];
  /** No further word can rule a choice out. */
  isFinal: boolean;
  /** The shorter lists, by the kind of the next word. */
  narrowed: Map<number, Shortlist<Choice>>;
};

/** Bounds the memory of a server that runs for months. Past it, longer lists are used. */
const MOST_LISTS = 30_000;
let listsMade = 0;

/** The candidates that are left after a word. One that has fitted to its end stays. */
function fitting(candidates: Candidate[], word: Kind): Candidate[] {
  return candidates
    .filter(({ outline }) => outline.mayEnd || goesOnWith(outline, word))
    .map(({ place, outline }) => {
      const rest = outline.mayEnd ? outline : restOf(outline, word);
      return { place, outline: rest.mayEnd ? NO_WORDS : rest };
    });
}

/** Finds the choices whose outline fits the words from `at` on. */
export function shortlister<Choice>(
  choices: Choice[],
  outlines: Outline[],
): (tokens: Token[], at: number) => Choice[] {
  const lists = new Map<string, Shortlist<Choice>>();

  function listOf(candidates: Candidate[]): Shortlist<Choice> {
    const name = candidates.map(({ place, outline }) => `${place} ${outline.id}`).join();
    const known = lists.get(name);
    if (known) return known;
    const list: Shortlist<Choice> = {
      choices: choices.filter((_, at) => candidates.some(({ place }) => place === at)),
      candidates,
      isFinal: candidates.every(({ outline }) => outline.mayEnd),
      narrowed: new Map(),
    };
    lists.set(name, list);
    listsMade++;
    return list;
  }

  const all = listOf(outlines.map((outline, place) => ({ place, outline })));
  return (tokens, at) => {
    let list = all;
    while (!list.isFinal) {
      const word = (at < tokens.length && tokens[at++]?.kind) || UNKNOWN;
      let shorter = list.narrowed.get(word.id);
      if (!shorter) {
        if (listsMade >= MOST_LISTS) break;
        shorter = listOf(fitting(list.candidates, word));
        list.narrowed.set(word.id, shorter);
      }
      list = shorter;
    }
    return list.choices;
  };
}
