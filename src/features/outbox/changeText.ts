import type { TFunction } from 'i18next';
import type {
  Farm,
  Photo,
  Person,
  PurchaseItem,
  Storehouse,
  Task,
  Visit,
} from '@/core/records/entities';
import { amountText } from '@/features/purchases/amountText';
import type { Format } from '@/locales/format';
import type { FailedItem } from '@/sync/queue';

type Change = FailedItem['changes'][number];
type Written = Partial<
  Person & Farm & Storehouse & PurchaseItem & Photo & Omit<Task, 'status'> & Omit<Visit, 'status'>
>;

function statusText(
  { entity, payload: { status, boughtAt } }: Change,
  t: TFunction,
): string | undefined {
  if (boughtAt) return t('buying.bought');
  if (!status) return undefined;
  return entity === 'task'
    ? t(`tasks.status.${status as Task['status']}`)
    : t(`route.status.${status as Visit['status']}`);
}

/** A queued change as its author would recognise it: which record, then what was written. */
export function changeText(
  change: Change,
  t: TFunction,
  format: Format,
): { heading: string; lines: string[] } {
  const { entity, isCreate, payload, record } = change;
  const whole: Written = { ...record, ...payload };
  const written: Written = payload;
  const kind = isCreate ? 'created' : written.deletedAt ? 'deleted' : 'changed';
  const day = whole.dueDate ?? whole.scheduledFor;
  const { quantity, unit } = whole;
  const lines = [
    whole.name ?? whole.title ?? whole.product,
    quantity && unit && amountText({ quantity, unit }, format),
    day && format.day(day, 'full'),
    statusText(change, t),
    written.hectares && t('farm.ha', { amount: format.number(written.hectares) }),
    ...[written.phone, written.crop, written.contactName, written.contactPhone],
    ...[written.reason, written.note, written.notes],
    ...[written.transcript, written.diagnosis, ...(written.recommendations ?? [])],
  ];
  return {
    heading: `${t(`outbox.entities.${entity}`)} (${t(`outbox.kinds.${kind}`)})`,
    lines: lines.filter((line): line is string => !!line),
  };
}
