import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useFarm } from '@/features/farms/queries';
import { PhotoTile } from '@/features/photos/components/PhotoTile';
import { usePhotos } from '@/features/photos/queries';
import { usePlace } from '@/features/places/queries';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useToday } from '@/hooks/useToday';

export default function Photos(): ReactElement {
  const { t } = useTranslation();
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  const photos = usePhotos({ farmId: id, placeId });
  const farm = useFarm(id).data;
  const place = usePlace(placeId ?? null).data;
  const today = useToday();
  const open = useGatedOpen();
  const add = (): void => open(`/farm/${id}/add-photo${placeId ? `?placeId=${placeId}` : ''}`);
  return (
    <ListScreen
      title={t('photos.title')}
      help={t('photos.help')}
      header={<Text ink="quiet">{[farm?.name, place?.name].filter(Boolean).join(' · ')}</Text>}
      query={photos}
      columns={2}
      renderItem={(photo) => <PhotoTile photo={photo} today={today} />}
      empty={<Blank icon="images-outline" title={t('photos.none')} text={t('photos.noneHint')} />}
      actions={farm !== null && <Button icon="camera" label={t('photos.add')} onPress={add} />}
    />
  );
}
