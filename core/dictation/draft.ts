import { deriveId } from '@/core/ids';
import { LIMITS } from '@/core/limits';
import type { Draft, Section } from '@/core/records/draft';
import type { Visit } from '@/core/records/entities';
import { defaultDueDate } from './dates/reminders';
import { afterLeadIn } from './dates/titles';
import type { RowContent, Setting, Span } from './rows';
import { findPassages } from './sections';
import { READERS, sortRows } from './sort';
import { tokenize, type Token } from './tokens';

type DictatedVisit = Pick<Visit, 'id' | 'transcript' | 'scheduledFor' | 'language'>;

/**
 * A row's place is counted in repeats of its own words, not in characters, so it keeps its id when
 * another phone's dictation lands before it.
 */
function rowId({ id, transcript }: DictatedVisit, { start, end }: Span): string {
  const words = transcript.slice(start, end);
  const place = transcript.slice(0, end).split(words).length;
  // The hash takes only well-formed text, which JSON makes even of half an emoji.
  return deriveId(id, `${place}:${JSON.stringify(words)}`);
}

/** Adds rows for what was dictated since the draft was made. Earlier rows stay as they are. */
export function extendDraft(draft: Draft | null, visit: DictatedVisit): Draft {
  const { rows, sortedLength } = draft ?? { rows: [], sortedLength: 0 };
  const room = LIMITS.rowsPerVisit - rows.length;
  // The new words wait in the transcript until a row is removed.
  if (room <= 0) return { rows, sortedLength, unconfirmed: true };

  const transcript = visit.transcript.slice(sortedLength);
  const dictation = { transcript, visitDate: visit.scheduledFor, language: visit.language };
  const added = sortRows(dictation, room).map((row) => {
    const source = { start: row.source.start + sortedLength, end: row.source.end + sortedLength };
    return { ...row, source, id: rowId(visit, source) };
  });
  return { rows: [...rows, ...added], sortedLength: visit.transcript.length, unconfirmed: true };
}

/** The row for words in which the section's reader finds nothing, such as a lone "okay". */
function asSaid(section: Section, text: string, { visitDate }: Setting): RowContent {
  switch (section) {
    case 'purchases':
      return { section, quantity: 1, unit: 'unit', product: text, doubts: ['noAmount'] };
    case 'reminders':
      return {
        section,
        title: text,
        dueDate: defaultDueDate(visitDate),
        recurrence: 'none',
        doubts: ['defaultDate'],
      };
    default:
      return { section, text, doubts: [] };
  }
}

/** "Remind him to buy urea" leaves "buy urea", or only "urea" if it is to be a purchase. */
function withoutCue(tokens: Token[], section: Section): Token[] {
  const cue = findPassages(tokens)[0]?.cue;
  const body = tokens.slice(cue?.body);
  if (cue?.section !== 'reminders') return body;
  const task = afterLeadIn(body);
  const inner = findPassages(task)[0]?.cue;
  return inner?.section === section ? task.slice(inner.body) : task;
}

/** Reads words again under the section that the adviser moved them to, whatever their cues say. */
export function readAs(section: Section, words: string, setting: Setting): RowContent[] {
  const body = withoutCue(tokenize(words, setting.language), section);
  const rows = READERS[section](body, setting.visitDate).map(({ source, ...row }) => row);
  const text = words.trim();
  return rows.length || !text ? rows : [asSaid(section, text, setting)];
}
