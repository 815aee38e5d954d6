import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { useFarm } from '@/features/farms/queries';
import { PlaceForm } from '@/features/places/components/PlaceForm';

export default function NewPlace(): ReactElement {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ farmId?: string; kind?: string }>();
  const kind = link.kind === 'storehouse' ? link.kind : 'plot';
  return (
    <RecordScreen
      query={useFarm(link.farmId ?? '')}
      title={t(`places.${kind}.add`)}
      help={t('places.formHelp')}
    >
      {(farm) => <PlaceForm place={{ kind, farmId: farm.id }} />}
    </RecordScreen>
  );
}
