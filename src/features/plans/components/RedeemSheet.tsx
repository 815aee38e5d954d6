import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { redeemInput, type Account } from '@/core/accounts';
import { CodeField } from '@/features/auth/components/AuthFields';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';
import { billing } from '../billing';

type Props = { onRedeemed(account: Account): void; onClose(): void };

export function RedeemSheet({ onRedeemed, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(redeemInput, { code: '' }, async ({ code }) => {
    const account = await billing.redeem(code);
    onClose();
    onRedeemed(account);
  });
  return (
    <Sheet title={t('plans.haveCode')} onClose={onClose}>
      <CodeField control={form.control} name="code" label={t('plans.code')} />
      <ServerFormButton form={form} label={t('plans.redeem')} />
    </Sheet>
  );
}
