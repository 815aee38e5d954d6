import { plusDays } from '@/core/days';
import type { Section } from '@/core/records/draft';
import type { RowContent, Setting, SortedRow } from './rows';
import { CUES, splitSections } from './sections';
import { readUnit } from './units';

export type Dictation = Setting & { transcript: string };
export type SortedVisit = {
  diagnosis: string;
  recommendations: string[];
  purchases: Pick<RowContent<'purchases'>, 'quantity' | 'unit' | 'product'>[];
  reminders: Pick<RowContent<'reminders'>, 'title' | 'dueDate' | 'recurrence'>[];
  rows: SortedRow[];
};
export const joinDiagnosis = (texts: string[]): string => texts.filter(Boolean).join('. ');

export function readRow(
  section: Section,
  words: string,
  { visitDate, language }: Setting,
): RowContent {
  const text = words.replace(CUES[language], '').replace(/^[\s,.:]+|[\s,.]+$/g, '');
  if (section === 'purchases') {
    const [, count, unit, product] = /^([1-9]\d{0,5}) (\w{1,20}) (?:of |de )?(.+)/.exec(text) ?? [];
    return {
      section,
      quantity: Number(count ?? 1),
      unit: readUnit(unit ?? 'unit', language),
      product: product ?? text,
      doubts: count ? [] : ['noAmount'],
    };
  }
  if (section !== 'reminders') return { section, text, doubts: [] };
  const [phrase = '', days] = /(?:in|en) (\d{1,3}) d\S+/.exec(text) ?? [];
  return {
    section,
    title: text.replace(phrase, '').trim(),
    dueDate: plusDays(visitDate, Number(days ?? 7)),
    recurrence: 'none',
    doubts: days ? [] : ['defaultDate'],
  };
}

export function sortDictation({ transcript, ...setting }: Dictation): SortedVisit {
  const rows = splitSections(transcript, setting.language).map(({ section, ...source }) => ({
    ...readRow(section, transcript.slice(source.start, source.end), setting),
    source,
  }));
  return {
    diagnosis: joinDiagnosis(rows.flatMap((row) => (row.section === 'diagnosis' ? row.text : []))),
    recommendations: rows.flatMap((row) => (row.section === 'recommendations' ? row.text : [])),
    purchases: rows.flatMap((row) =>
      row.section === 'purchases'
        ? { quantity: row.quantity, unit: row.unit, product: row.product }
        : [],
    ),
    reminders: rows.flatMap((row) =>
      row.section === 'reminders'
        ? { title: row.title, dueDate: row.dueDate, recurrence: row.recurrence }
        : [],
    ),
    rows,
  };
}
