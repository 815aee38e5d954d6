import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import type { PlanId } from '@/core/access';
import { billing } from '../billing';

export function PlanList({ onChoose }: { onChoose(planId: PlanId): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  return (
    <Loaded query={query}>
      {(plans) =>
        plans.map(({ id, price }) => (
          <Button
            key={id}
            label={`${t(`plans.names.${id}`)} · ${price}`}
            onPress={() => onChoose(id)}
          />
        ))
      }
    </Loaded>
  );
}
