import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { toDay } from '@/core/days';
import { usePlace } from '@/features/places/queries';
import { useFormat } from '@/locales/format';
import { refusalText } from '@/locales/problemText';
import { tagsText } from '../labels';
import type { PhotoDetail } from '../reads';
import { usePicture } from '../usePicture';
import { Picture } from './Picture';
import { RetryButton } from './UploadState';

export function PhotoView({ photo }: { photo: PhotoDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, tags, note, problem, uploadState, uploaderName } = photo;
  const full = usePicture(id, 'full').data;
  // It stands in while the full picture loads, and when there is no signal to get that.
  const thumbnail = usePicture(id, 'thumbnail').data;
  const place = usePlace(photo.placeId).data;
  const cause = problem && refusalText(problem);
  return (
    <>
      <Picture uri={full ?? thumbnail} label={t('photos.photo')} fit="whole" />
      {full === null && thumbnail === null && (
        <Callout tone="warn" text={t('photos.needsSignal')} />
      )}
      {uploadState === 'queued' && (
        <Callout tone="warn" icon="time" text={t('photos.queuedHint')} />
      )}
      {uploadState === 'failed' && (
        <Callout tone="brand" text={[t('photos.failedHint'), cause].join(' ').trim()}>
          <RetryButton id={id} />
        </Callout>
      )}
      <Card>
        {tags.length > 0 && <Text variant="strong">{tagsText(tags, t)}</Text>}
        {!!note && <Text>{note}</Text>}
        {place && <Fact icon="location-outline" text={place.name} />}
        <Fact icon="calendar-outline" text={format.day(toDay(new Date(photo.takenAt)), 'full')} />
        {!!uploaderName && <Fact icon="person-outline" text={uploaderName} />}
      </Card>
    </>
  );
}
