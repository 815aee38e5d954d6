import type { Sense, Term } from './lexicon';

/** The terms that a word can be, numbered. Every word with the same terms is of the same kind. */
export type Kind = { id: number; terms: Set<Term> };

const kinds = new Map<string, Kind>();
const known = new WeakMap<Sense[], Kind>();

export function kindOf(senses: Sense[]): Kind {
  let kind = known.get(senses);
  if (!kind) {
    const terms = senses.map(({ term }) => term);
    kind = kinds.get(terms.join()) ?? { id: kinds.size, terms: new Set(terms) };
    kinds.set(terms.join(), kind);
    known.set(senses, kind);
  }
  return kind;
}

/** Answers a question about a word's terms once for each kind of word. */
export function perKind<Answer>(ask: (terms: Set<Term>) => Answer): (kind: Kind) => Answer {
  const answers: Answer[] = [];
  return ({ id, terms }) => (answers[id] ??= ask(terms));
}

export const canBeAny = (wanted: Term[]): ((kind: Kind) => boolean) =>
  perKind((terms) => wanted.some((term) => terms.has(term)));
