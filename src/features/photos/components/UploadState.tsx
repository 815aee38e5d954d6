import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { Pill, type PillLook } from '@/components/Pill';
import { showFailure } from '@/features/saving/failureText';
import type { ListedPhoto } from '../reads';

const LOOKS = {
  queued: { tone: 'warn', icon: 'time' },
  failed: { tone: 'brand', icon: 'alert-circle' },
} satisfies Record<string, PillLook>;

export function UploadPill({ uploadState }: Pick<ListedPhoto, 'uploadState'>): ReactElement | null {
  const { t } = useTranslation();
  if (uploadState === 'uploaded') return null;
  return <Pill {...LOOKS[uploadState]} label={t(`photos.${uploadState}`)} />;
}

/** It is not gated: what was queued during the trial is still sent. */
export function RetryButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { engine } = useSession();
  return (
    <Button
      variant="outline"
      label={t('photos.retry')}
      onPress={() => engine.retryPhoto(id).catch(showFailure)}
    />
  );
}
