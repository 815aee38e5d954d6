import type { Sense, Term } from './lexicon';

/** A set of terms, one bit each. */
export type Terms = bigint;

/** Words with the same senses, values apart, are of one kind. The grammar plans by kind. */
export type Kind = { id: number; terms: Terms; senses: Sense[] };

const bits = new Map<Term, Terms>();
const kinds = new Map<string, Kind>();

/** The first bit is in every kind, even that of a word with no senses. */
export const ANY_WORD: Terms = 1n;

export function bitOf(term: Term): Terms {
  const bit = bits.get(term) ?? 2n << BigInt(bits.size);
  bits.set(term, bit);
  return bit;
}

export function kindOf(senses: Sense[]): Kind {
  const key = senses.reduce((text, { term, length }) => text + term + length, '');
  const kind = kinds.get(key) ?? {
    id: kinds.size,
    terms: senses.reduce((terms, { term }) => terms | bitOf(term), ANY_WORD),
    senses,
  };
  kinds.set(key, kind);
  return kind;
}

/** The kind of a word that is not in the vocabulary. */
export const UNKNOWN = kindOf([]);

const [NO, YES] = [1, 2];

/** Answers a question once for each kind of word. At a byte each, the answers stay in the cache. */
export function perKind(ask: (kind: Kind) => boolean): (kind: Kind) => boolean {
  let answers = new Uint8Array(0);
  return (kind) => {
    if (kind.id >= answers.length) answers = new Uint8Array(kinds.size);
    return (answers[kind.id] ||= ask(kind) ? YES : NO) === YES;
  };
}

export const canBeAny = (wanted: Term[]): ((kind: Kind) => boolean) =>
  perKind(({ senses }) => senses.some(({ term }) => wanted.includes(term)));
