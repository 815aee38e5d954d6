import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCards } from '@/components/OptionCards';
import type { PlanId } from '@/core/access';
import type { Plan } from '../billing';

type Props = { plans: readonly Plan[]; chosen: PlanId; onChoose(planId: PlanId): void };

export function PlanCards({ plans, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const options = plans.map(({ id, price, perMonth, percentSaved }) => ({
    value: id,
    label: `${t(`plans.names.${id}`)} · ${price}`,
    detail: id === 'monthly' ? t('plans.oneMonth') : t('plans.perMonth', { price: perMonth }),
    badge: percentSaved ? t('plans.saving', { percent: percentSaved }) : undefined,
  }));
  return (
    <OptionCards label={t('plans.choose')} options={options} chosen={chosen} onPress={onChoose} />
  );
}
