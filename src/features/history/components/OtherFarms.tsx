import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useOwnFarms } from '@/features/contact/queries';

/** Takes an owner's search to another of their farms. */
export function OtherFarms({ farmId }: { farmId: string }): ReactNode {
  const { t } = useTranslation();
  const others = useOwnFarms().data?.filter((farm) => farm.farmId !== farmId);
  return others?.map(({ farmId: id, farmName }) => (
    <Button
      key={id}
      icon="search"
      label={t('visits.lookIn', { farm: farmName })}
      onPress={() => router.setParams({ id })}
    />
  ));
}
