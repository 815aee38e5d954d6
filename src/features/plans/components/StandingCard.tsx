import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useStanding } from '../useStanding';

export function StandingCard(): ReactElement {
  const { t } = useTranslation();
  const { kind, headline, ...look } = useStanding();
  return (
    <Card>
      <Pill {...look} label={t(`plans.kinds.${kind}`)} />
      <Text variant="heading">{headline}</Text>
      <Text ink="quiet">{t(`plans.meaning.${kind}`)}</Text>
    </Card>
  );
}
