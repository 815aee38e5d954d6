import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Heading } from '@/components/Heading';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import type { PlanId } from '@/core/access';
import { billing } from '@/features/plans/billing';
import { PlanCards } from '@/features/plans/components/PlanCards';
import { RedeemSheet } from '@/features/plans/components/RedeemSheet';
import { StandingCard } from '@/features/plans/components/StandingCard';
import { useOnGranted } from '@/features/plans/useOnGranted';
import { showFailure } from '@/features/saving/failureText';

export default function Plans(): ReactElement {
  const { t } = useTranslation();
  const onGranted = useOnGranted();
  const [redeeming, setRedeeming] = useState(false);
  const [planId, setPlanId] = useState<PlanId>('monthly');
  const query = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  const chosen = query.data?.find(({ id }) => id === planId);
  return (
    <Screen
      title={t('plans.title')}
      help={t('plans.help')}
      actions={
        chosen && (
          <Button
            label={t('plans.subscribe', { price: chosen.price })}
            onPress={() => billing.purchase(planId).then(onGranted, showFailure)}
          />
        )
      }
    >
      <StandingCard />
      <Heading>{t('plans.choose')}</Heading>
      <Loaded query={query}>
        {(plans) => <PlanCards plans={plans} chosen={planId} onChoose={setPlanId} />}
      </Loaded>
      <Callout tone="quiet" text={t('plans.noPayment')} />
      <ButtonRow>
        <Button
          grow
          variant="outline"
          icon="gift-outline"
          label={t('plans.haveCode')}
          onPress={() => setRedeeming(true)}
        />
        <Button
          grow
          variant="outline"
          icon="refresh"
          label={t('plans.restore')}
          onPress={() => billing.restore().then(onGranted, showFailure)}
        />
      </ButtonRow>
      {redeeming && <RedeemSheet onRedeemed={onGranted} onClose={() => setRedeeming(false)} />}
    </Screen>
  );
}
