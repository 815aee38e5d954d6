import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { DeletePhoto } from '@/features/photos/components/DeletePhoto';
import { PhotoView } from '@/features/photos/components/PhotoView';
import { usePhoto } from '@/features/photos/queries';

export default function OnePhoto(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('photos.photo')} help={t('photos.photoHelp')}>
      <Loaded query={usePhoto(id)}>
        {(photo) => (
          <>
            <PhotoView photo={photo} />
            <DeletePhoto photo={photo} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
