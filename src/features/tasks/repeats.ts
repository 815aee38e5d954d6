import type { TFunction } from 'i18next';
import type { Choice } from '@/components/Chips';
import { RECURRENCES, type Recurrence } from '@/core/records/fields';

export const repeatLabel = (recurrence: Recurrence, t: TFunction): string =>
  t(`tasks.repeats.${recurrence}`);

export const repeatChoices = (t: TFunction): Choice<Recurrence>[] =>
  RECURRENCES.map((value) => ({ value, label: repeatLabel(value, t) }));
