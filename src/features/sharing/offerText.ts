import { showToast } from '@/components/Toast';
import { shareText } from '@/device/share';
import { i18n } from '@/locales/i18n';

/** Hands plain text to the share sheet, and says so if it was copied instead or failed. */
export async function offerText(text: string): Promise<void> {
  const outcome = await shareText(text).catch(() => 'failed');
  if (outcome === 'copied') showToast({ text: i18n.t('buying.copiedInstead') });
  if (outcome === 'failed') showToast({ text: i18n.t('buying.shareFailed'), failure: true });
}
