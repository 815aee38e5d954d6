import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { shareText } from '@/device/share';
import { useGate } from '@/features/saving/useGate';

type Props = { text: string; label: string; grow?: boolean };

/** Hands plain text to the share sheet. Like any export, it ends with the trial. */
export function ShareTextButton({ text, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const mayExport = useGate();
  async function share(): Promise<void> {
    if (!mayExport()) return;
    const outcome = await shareText(text).catch(() => 'failed');
    if (outcome === 'copied') showToast({ text: t('buying.copiedInstead') });
    if (outcome === 'failed') showToast({ text: t('buying.shareFailed'), failure: true });
  }
  return <Button variant="outline" icon="share-social" {...look} onPress={share} />;
}
