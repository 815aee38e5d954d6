import type { TFunction } from 'i18next';
import { readFlag } from '@/core/problems';
import { problemText } from '@/locales/problemText';
import type { Row } from './edits';
import { checkRow, type Field } from './rows';

/** What stops a row from being confirmed, as a sentence for each field. */
export const problemsOf = (row: Row, t: TFunction): Map<Field, string> =>
  new Map(
    checkRow(row).flags.map(([field, flag]) => [
      field,
      problemText(readFlag(flag, t(`review.fields.${field}`))),
    ]),
  );
