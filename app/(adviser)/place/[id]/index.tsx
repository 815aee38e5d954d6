import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { PlaceHistory } from '@/features/places/components/PlaceHistory';
import { usePlace } from '@/features/places/queries';

export default function Place(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen query={usePlace(id)} title={t('places.field')} help={t('places.help')}>
      {(place) => <PlaceHistory place={place} />}
    </RecordScreen>
  );
}
