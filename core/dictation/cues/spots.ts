import type { Section } from '@/core/records/draft';
import { timing } from '../dates/timings';
import { endsWith, followedBy, maybe, oneOf, read, sequence, several, type Part } from '../grammar';
import { namedPerson, person } from '../people';
import { connective, subjectAndModal } from '../prose';
import { isApart, type Token } from '../tokens';

/** Where a section opens. Its cue and lead-in run from `start` to `body`. */
export type Cue = { section: Section; start: number; body: number; isMisheard?: boolean };

/** A word that may be a cue, and what was said before it in its sentence since the last cue. */
export type Spot = { tokens: Token[]; at: number; before: Token[]; current: Cue };

export const verbLeadIn = sequence([maybe('preamble'), subjectAndModal]);
export const negatedLeadIn = sequence([verbLeadIn, 'negation', several('modal', 0, 3)]);

const addressee = oneOf(
  'addressee',
  person,
  sequence([namedPerson, followedBy(sequence([maybe(timing), 'personLink']))]),
);
const advised = sequence([
  maybe('cueLink'),
  oneOf(addressee, 'pronoun'),
  oneOf('cueLink', followedBy('verb', 'verbOrNoun')),
]);

/** The words that tie a cue to what it introduces. */
const TAILS: Record<Section, Part> = {
  diagnosis: maybe('cueLink'),
  recommendations: maybe(oneOf('cueLink', advised)),
  purchases: maybe(oneOf('cueLink', 'addressee')),
  reminders: maybe(addressee),
};

export const dropLast = (tokens: Token[], count: number): Token[] =>
  tokens.slice(0, tokens.length - count);

/** Whether nothing but joining words comes before a lead-in of this length in its clause. */
export function opensClause({ tokens, at, before }: Spot, leadIn: number): boolean {
  const rest = dropLast(before, leadIn);
  return !rest.length || isApart(tokens[at - leadIn]) || endsWith(connective, rest);
}

/** Whether the part comes right before a lead-in of this length, with no punctuation between. */
export function isAfter(part: Part, { tokens, at, before }: Spot, leadIn: number): boolean {
  return (
    before.length > leadIn &&
    !isApart(tokens[at - leadIn]) &&
    endsWith(part, dropLast(before, leadIn))
  );
}

export function open(section: Section, { tokens, at }: Spot, leadIn: number, end: number): Cue {
  const body = tokens[end]?.gap === 'stop' ? end : (read(TAILS[section], tokens, end)?.end ?? end);
  return { section, start: at - leadIn, body };
}

/** The words open a recommendation and are part of it. */
export const advice = (start: number): Cue => ({ section: 'recommendations', start, body: start });
