import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { PlaceForm } from '@/features/places/components/PlaceForm';
import { usePlace } from '@/features/places/queries';

export default function EditPlace(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen query={usePlace(id)} title={t('places.field')} help={t('places.formHelp')}>
      {(place) => <PlaceForm place={place} />}
    </RecordScreen>
  );
}
