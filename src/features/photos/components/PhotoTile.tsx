import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { toDay, type Day } from '@/core/days';
import { useFormat } from '@/locales/format';
import { tagsText } from '../labels';
import type { ListedPhoto } from '../reads';
import { usePicture } from '../usePicture';
import { Picture } from './Picture';
import { RetryButton, UploadPill } from './UploadState';

export function PhotoTile({ photo, today }: { photo: ListedPhoto; today: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, tags, takenAt, uploadState } = photo;
  const picture = usePicture(id, 'thumbnail');
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        onPress={() => router.push(`/photo/${id}`)}
        className="min-h-16 min-w-16 gap-1 active:opacity-70"
      >
        <Picture key={id} uri={picture.data} fit="cover" />
        <View>
          <Text variant="tag">{tagsText(tags, t) || t('photos.photo')}</Text>
          <Text variant="detail" ink="quiet">
            {format.nearDay(toDay(new Date(takenAt)), today)}
          </Text>
        </View>
        <UploadPill uploadState={uploadState} />
      </Pressable>
      {uploadState === 'failed' && <RetryButton id={id} />}
    </View>
  );
}
