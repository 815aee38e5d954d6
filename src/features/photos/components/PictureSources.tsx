import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { mayUseCamera, type PictureSource } from '@/device/pictures';

type Props = { hasPicture: boolean; onChoose(source: PictureSource): Promise<void> };

/** The camera and the gallery. Without the first, the second is still there. */
export function PictureSources({ hasPicture, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<'denied' | 'unreadable' | null>(null);

  async function choose(source: PictureSource): Promise<void> {
    setTrouble(null);
    if (source === 'camera' && !(await mayUseCamera())) return setTrouble('denied');
    await onChoose(source).catch(() => setTrouble('unreadable'));
  }

  return (
    <>
      <ButtonRow>
        <Button
          grow
          variant={hasPicture ? 'outline' : 'brand'}
          icon="camera-outline"
          label={t('photos.camera')}
          onPress={() => choose('camera')}
        />
        <Button
          grow
          variant="outline"
          icon="images-outline"
          label={t('photos.gallery')}
          onPress={() => choose('gallery')}
        />
      </ButtonRow>
      {trouble === 'denied' && (
        <Callout tone="warn" text={t('photos.cameraDenied')}>
          <Button variant="outline" label={t('photos.openSettings')} onPress={openSettings} />
        </Callout>
      )}
      {trouble === 'unreadable' && <Callout tone="brand" text={t('photos.unreadable')} />}
    </>
  );
}
