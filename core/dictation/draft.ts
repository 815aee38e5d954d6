import { deriveId } from '@/core/ids';
import type { Draft, Section } from '@/core/records/draft';
import type { Visit } from '@/core/records/entities';
import type { RowContent, Setting } from './rows';
import { readRow, sortDictation } from './sort';

export function extendDraft(
  draft: Draft | null,
  visit: Pick<Visit, 'id' | 'transcript' | 'scheduledFor' | 'language'>,
): Draft {
  const from = draft?.sortedLength ?? 0;
  const { rows } = sortDictation({
    transcript: visit.transcript.slice(from),
    visitDate: visit.scheduledFor,
    language: visit.language,
  });
  const added = rows.map((row) => {
    const source = { start: row.source.start + from, end: row.source.end + from };
    return {
      ...row,
      source,
      id: deriveId(visit.id, `${source.start}:${visit.transcript.slice(source.start, source.end)}`),
    };
  });
  return { rows: [...(draft?.rows ?? []), ...added], sortedLength: visit.transcript.length };
}

export const readAs = (section: Section, words: string, setting: Setting): RowContent[] => [
  readRow(section, words, setting),
];
