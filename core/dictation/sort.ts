import type { Day } from '@/core/days';
import { LIMITS } from '@/core/limits';
import type { Section } from '@/core/records/draft';
import { readPurchases } from './amounts/purchases';
import { readReminders } from './dates/reminders';
import { readDiagnosis, readRecommendations } from './notes';
import type { RowContent, Setting, SortedRow } from './rows';
import { findPassages, type Passage } from './sections';
import { textOf, tokenize, type Token } from './tokens';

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

function readPassage(tokens: Token[], passage: Passage, visitDate: Day): SortedRow[] {
  const rows = READERS[passage.section](tokens.slice(passage.body, passage.end), visitDate);
  const [first] = rows;
  // The cue is among the words that the first row came from.
  if (first && passage.start < passage.body) first.source.start = tokens[passage.start]?.start ?? 0;
  if (passage.isMisheard) first?.doubts.push('heardBy');
  return rows;
}

/** At most `room` rows. What does not fit is kept, unsorted, in the last. */
export function sortRows(
  { transcript, visitDate, language }: Dictation,
  room: number,
): SortedRow[] {
  const tokens = tokenize(transcript, language);
  const rows = findPassages(tokens).flatMap((passage) => readPassage(tokens, passage, visitDate));
  const overflow = rows.length > room ? rows[room - 1] : undefined;
  if (!overflow) return rows;
  const source = { start: overflow.source.start, end: transcript.length };
  const text = textOf(tokens.filter(({ start }) => start >= source.start));
  return [...rows.slice(0, room - 1), { section: 'diagnosis', text, doubts: [], source }];
}

/** Joins the passages of a diagnosis as sentences. */
export function joinDiagnosis(texts: string[]): string {
  const passages = texts.map((text) => text.trim()).filter(Boolean);
  const isOpen = (text: string, index: number): boolean =>
    index < passages.length - 1 && !/[.!?…;:,]$/.test(text);
  return passages.map((text, index) => (isOpen(text, index) ? `${text}.` : text)).join(' ');
}

/** Sorts a dictated visit into its four sections. It needs no network and no clock. */
export function sortDictation(dictation: Dictation): SortedVisit {
  const rows = sortRows(dictation, LIMITS.rowsPerVisit);
  const rowsOf = <S extends Section>(section: S) =>
    rows.filter((row): row is Extract<SortedRow, { section: S }> => row.section === section);
  return {
    diagnosis: joinDiagnosis(rowsOf('diagnosis').map(({ text }) => text)),
    recommendations: rowsOf('recommendations').map(({ text }) => text),
    purchases: rowsOf('purchases').map(({ quantity, unit, product }) => ({
      quantity,
      unit,
      product,
    })),
    reminders: rowsOf('reminders').map(({ title, dueDate, recurrence }) => ({
      title,
      dueDate,
      recurrence,
    })),
    rows,
  };
}
