import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { FarmForm } from '@/features/farms/components/FarmForm';
import { useFarm } from '@/features/farms/queries';

export default function EditFarm(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen query={useFarm(id)} title={t('farm.edit')} help={t('farm.editHelp')}>
      {(farm) => <FarmForm farm={farm} />}
    </RecordScreen>
  );
}
