import type { TFunction } from 'i18next';
import type { PillLook } from '@/components/Pill';
import type { Outbox } from './reads';

/** The outbox in one line, with its look. */
export function standingOf(
  { pending, refused, uploads }: Outbox,
  t: TFunction,
): PillLook & { text: string } {
  if (pending === 0) return { tone: 'good', icon: 'cloud-done', text: t('outbox.allSent') };
  const text = t('outbox.pending', { count: pending });
  const count = refused.length + uploads.length;
  return count === 0
    ? { tone: 'warn', icon: 'cloud-upload', text }
    : { tone: 'brand', icon: 'alert-circle', text: `${text}, ${t('outbox.failed', { count })}` };
}
