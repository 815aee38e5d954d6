import type { Day } from '@/core/days';
import type { Language } from '@/core/languages';
import type { RowOf, Section } from '@/core/records/draft';

/** What it takes to read dictated words: dates count from the visit. */
export type Setting = { visitDate: Day; language: Language };

/** A stretch of the transcript, in characters. */
export type Span = { start: number; end: number };

/** What a row says, without its identity or its place in the transcript. */
export type RowContent<S extends Section = Section> = {
  [Each in S]: Omit<RowOf<Each>, 'id' | 'source'>;
}[S];

export type SortedRow<S extends Section = Section> = RowContent<S> & { source: Span };

/** The rows of each part in turn. It is `flatMap`, which takes several times as long. */
export function rowsOfAll<Part>(parts: Part[], rowsOf: (part: Part) => SortedRow[]): SortedRow[] {
  const rows: SortedRow[] = [];
  for (const part of parts) for (const row of rowsOf(part)) rows.push(row);
  return rows;
}
