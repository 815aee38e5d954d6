import type { Day } from '@/core/days';
import { LANGUAGES } from '@/core/languages';
import { LIMITS } from '@/core/limits';
import { rowsOf, type Draft } from '@/core/records/draft';
import type { Visit } from '@/core/records/entities';
import { readAs } from './draft';
import type { Setting } from './rows';
import { sortRows } from './sort';

type Reading = { start: number; dueDate: Day };

/**
 * Each date that a row may have been given: among all the words, or from its own alone, as when it
 * closed a recording or was moved from another section.
 */
function readDates(draft: Draft, transcript: string, setting: Setting): Reading[] {
  const together = sortRows({ transcript, ...setting }, LIMITS.rowsPerVisit);
  const alone = rowsOf(draft.rows, 'reminders').flatMap(({ source }) => {
    if (!source) return [];
    const words = transcript.slice(source.start, source.end);
    return readAs('reminders', words, setting).map((row) => ({ ...row, source }));
  });
  return rowsOf([...alone, ...together], 'reminders').map(({ source, dueDate }) => ({
    start: source.start,
    dueDate,
  }));
}

/** Counts the draft's reminders from another day. A date that the adviser chose stays. */
export function countedFrom(day: Day, draft: Draft, visit: Visit): Draft {
  const newDates = new Map<string, Day>();
  // Recordings can differ in language. The visit's own comes last, and so prevails.
  for (const language of [...LANGUAGES, visit.language]) {
    const datesFrom = (visitDate: Day): Reading[] =>
      readDates(draft, visit.transcript, { visitDate, language });
    const moved = datesFrom(day);
    datesFrom(visit.scheduledFor).forEach(({ start, dueDate }, index) => {
      const twin = moved[index];
      if (twin?.start === start) newDates.set(start + dueDate, twin.dueDate);
    });
  }
  const rows = draft.rows.map((row) =>
    row.section === 'reminders' && row.source
      ? { ...row, dueDate: newDates.get(row.source.start + row.dueDate) ?? row.dueDate }
      : row,
  );
  return { ...draft, rows };
}
