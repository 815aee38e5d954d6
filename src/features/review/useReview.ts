import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { showToast } from '@/components/Toast';
import { readAs } from '@/core/dictation/draft';
import { unitLabel } from '@/core/dictation/units';
import type { Section } from '@/core/records/draft';
import { editsKey } from '@/features/dictation/scratchKeys';
import { useScratch } from '@/features/saving/useScratch';
import { useFormat } from '@/locales/format';
import * as edit from './edits';
import type { Row, RowChange } from './edits';
import { useReviewed } from './queries';
import type { Reviewed } from './reads';
import { blankRow, toRow, wordsOf } from './rows';

export type Review = Omit<Reviewed, 'rows'> & {
  rows: Row[];
  edited: boolean;
  /** The dictated words that a row came from. */
  saidFor(row: Row): string;
  /** Gives the new row's id. */
  add(section: Section): string;
  change(id: string, change: RowChange): void;
  remove(row: Row): void;
  move(row: Row, section: Section): void;
  discard(): void;
};

/** A visit's rows with the adviser's edits, which are kept on the phone until Confirm. */
export function useReview(visitId: string): Review | null {
  const { t } = useTranslation();
  const { newId } = useSession().logbook;
  const { typed, language } = useFormat();
  const scratch = useScratch(editsKey(visitId), edit.NO_EDITS, edit.hasEdits);
  const { data } = useReviewed(visitId);
  const standing = useMemo(() => data?.rows.map((row) => toRow(row, typed)), [data, typed]);
  if (!scratch || !data || !standing) return null;

  const { visit, answers, bought, areas } = data;
  const { value: edits, update } = scratch;

  const saidFor = ({ source }: Row): string =>
    source ? visit.transcript.slice(source.start, source.end).trim() : '';

  /** What was said holds more than its row does, such as a date. An edit outranks it. */
  function wordsToReread(row: Row): string {
    const reworded = Object.keys(edits.changed[row.id] ?? {}).some((field) => field !== 'doubts');
    if (row.source && !reworded && visit.status !== 'done' && !sharesSource(row))
      return saidFor(row);
    const counted = row.section === 'purchases' && !row.doubts.includes('noAmount');
    const amount = counted ? `${row.quantity} ${unitLabel(row.unit, 2, visit.language)} ` : '';
    return amount + wordsOf(row);
  }

  const rows = edit.applyEdits(standing, edits, answers);
  const sharesSource = ({ id, source }: Row): boolean =>
    rows.some((other) => other.id !== id && other.source?.start === source?.start);

  return {
    visit,
    rows,
    answers,
    bought,
    areas,
    edited: edit.hasEdits(edits),
    saidFor,
    discard: scratch.clear,
    change: (id, change) => update((now) => edit.changeRow(now, id, change)),

    add(section) {
      const row = blankRow(newId(), section, visit.scheduledFor);
      update((now) => edit.addRows(now, [row]));
      return row.id;
    },

    remove(row) {
      const neverFilled =
        !wordsOf(row).trim() && !row.source && edits.added.some(({ id }) => id === row.id);
      if (neverFilled) return update((now) => edit.withdrawRows(now, [row.id]));
      update((now) => edit.removeRow(now, row.id));
      showToast({
        text: t('review.removed'),
        undo: () => update((now) => edit.restoreRow(now, row.id)),
      });
    },

    move(row, section) {
      const setting = {
        visitDate: visit.scheduledFor,
        language: row.source ? visit.language : language,
      };
      const read = readAs(section, wordsToReread(row), setting).map((content) =>
        toRow({ ...content, id: newId(), source: row.source }, typed),
      );
      const ids = read.map(({ id }) => id);
      update((now) => edit.addRows(edit.removeRow(now, row.id), read));
      showToast({
        text: t('review.moved', { section: t(`review.sections.${section}`) }),
        undo: () => update((now) => edit.restoreRow(edit.withdrawRows(now, ids), row.id)),
      });
    },
  };
}
