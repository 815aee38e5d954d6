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
import type { Format } from '@/locales/format';
import type { FailedItem } from '@/sync/queue';

type Change = FailedItem['changes'][number];
type Written = Partial<
  Person & Farm & Storehouse & PurchaseItem & Photo & Omit<Task & Visit, 'status'>
>;

/** A queued change as its author would recognise it: which record, then what was written. */
export function changeText(
  { entity, isCreate, payload, record }: Change,
  t: TFunction,
  format: Format,
): { heading: string; lines: string[] } {
  const whole: Written = { ...record, ...payload };
  const written: Written = payload;
  const kind = isCreate ? 'created' : written.deletedAt ? 'deleted' : 'changed';
  const day = whole.dueDate ?? whole.scheduledFor;
  const lines = [
    whole.name ?? whole.title ?? whole.product,
    whole.quantity && `${format.number(whole.quantity)} ${whole.unit}`,
    day && format.day(day, 'full'),
    written.hectares && `${format.number(written.hectares)} ha`,
    ...[written.phone, written.crop, written.contactName, written.contactPhone],
    ...[written.reason, written.note, written.notes],
    ...[written.transcript, written.diagnosis, ...(written.recommendations ?? [])],
  ];
  return {
    heading: `${t(`outbox.entities.${entity}`)} (${t(`outbox.kinds.${kind}`)})`,
    lines: lines.filter((line): line is string => !!line),
  };
}
