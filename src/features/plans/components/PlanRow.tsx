import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItem } from '@/components/Menu';
import { useStanding } from '../useStanding';

export function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, headline } = useStanding();
  return (
    <MenuItem
      icon={icon}
      tone={tone}
      title={t('plans.title')}
      detail={headline}
      onPress={() => router.navigate('/plans')}
    />
  );
}
