import type { Day } from '@/core/days';
import { LIMITS } from '@/core/limits';
import { rowsOf, type Section } from '@/core/records/draft';
import { readPurchases } from './amounts/purchases';
import { readReminders } from './dates/reminders';
import { readDiagnosis, readRecommendations } from './notes';
import { rowsOfAll, type RowContent, type Setting, type SortedRow } from './rows';
import { findPassages, type Passage } from './sections';
import { is, textOf, tokenize, type Token } from './tokens';

export type Dictation = Setting & { transcript: string };

export type SortedVisit = {
  diagnosis: string;
  recommendations: string[];
  purchases: Pick<RowContent<'purchases'>, 'quantity' | 'unit' | 'product'>[];
  reminders: Pick<RowContent<'reminders'>, 'title' | 'dueDate' | 'recurrence'>[];
  /** All of the above in spoken order, with their sources and doubts. */
  rows: SortedRow[];
};

export const READERS: Record<Section, (tokens: Token[], visitDate: Day) => SortedRow[]> = {
  diagnosis: readDiagnosis,
  recommendations: readRecommendations,
  purchases: readPurchases,
  reminders: readReminders,
};

function readPassage(tokens: Token[], { cue, end }: Passage, visitDate: Day): SortedRow[] {
  const rows = READERS[cue.section](tokens.slice(cue.body, end), visitDate);
  const [first] = rows;
  const cueWords = tokens.slice(cue.start, cue.body);
  // The cue is among the words that the first row came from.
  if (first && cueWords[0]) first.source.start = cueWords[0].start;
  if (cue.isMisheard) first?.doubts.push('heardBy');
  if (cue.section === 'reminders' && cueWords.some((word) => is(word, 'speaker')))
    for (const { doubts } of rows) if (!doubts.includes('remindMe')) doubts.push('remindMe');
  return rows;
}

/**
 * Sorts a dictation, with no network and no clock, into at most `room` rows. What does not fit is
 * kept, unsorted, in the last.
 */
export function sortRows(
  { transcript, visitDate, language }: Dictation,
  room: number,
): SortedRow[] {
  const tokens = tokenize(transcript, language);
  const rows = rowsOfAll(findPassages(tokens), (passage) =>
    readPassage(tokens, passage, visitDate),
  );
  const overflow = rows.length > room ? rows[room - 1] : undefined;
  if (!overflow) return rows;
  const source = { start: overflow.source.start, end: transcript.length };
  const text = textOf(tokens.filter(({ start }) => start >= source.start));
  return [...rows.slice(0, room - 1), { section: 'diagnosis', text, doubts: [], source }];
}

/** Joins the passages of a diagnosis as sentences. Confirmed visits are compared with this text. */
export const joinDiagnosis = (texts: string[]): string =>
  texts
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text, at, all) => (at < all.length - 1 && !/[.!?…;:,]$/.test(text) ? `${text}.` : text))
    .join(' ');

/** The rows of `sortRows` by section, as `npm run sort` prints them. */
export function sortDictation(dictation: Dictation): SortedVisit {
  const rows = sortRows(dictation, LIMITS.rowsPerVisit);
  return {
    diagnosis: joinDiagnosis(rowsOf(rows, 'diagnosis').map(({ text }) => text)),
    recommendations: rowsOf(rows, 'recommendations').map(({ text }) => text),
    purchases: rowsOf(rows, 'purchases').map(({ quantity, unit, product }) => ({
      quantity,
      unit,
      product,
    })),
    reminders: rowsOf(rows, 'reminders').map(({ title, dueDate, recurrence }) => ({
      title,
      dueDate,
      recurrence,
    })),
    rows,
  };
}
