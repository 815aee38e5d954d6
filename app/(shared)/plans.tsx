import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { billing } from '@/features/plans/billing';
import { PlanList } from '@/features/plans/components/PlanList';
import { RedeemSheet } from '@/features/plans/components/RedeemSheet';
import { StandingCard } from '@/features/plans/components/StandingCard';
import { useOnGranted } from '@/features/plans/useOnGranted';
import { showFailure } from '@/features/saving/failureText';

export default function Plans(): ReactElement {
  const { t } = useTranslation();
  const onGranted = useOnGranted();
  const [redeeming, setRedeeming] = useState(false);
  return (
    <Screen title={t('plans.title')} help={t('plans.help')}>
      <StandingCard />
      <Heading>{t('plans.choose')}</Heading>
      <Callout tone="quiet" text={t('plans.noPayment')} />
      <PlanList onChoose={(id) => billing.purchase(id).then(onGranted, showFailure)} />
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
