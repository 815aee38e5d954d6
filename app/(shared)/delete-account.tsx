import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Callout } from '@/components/Callout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { deleteAccountInput } from '@/core/accounts';
import { deleteAccount } from '@/features/account/calls';
import { PasswordField } from '@/features/auth/components/AuthFields';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession().account;
  const form = useServerForm(deleteAccountInput, { password: '' }, async (input) => {
    await deleteAccount(input);
    showToast({ text: t('account.deleted') });
  });
  return (
    <Screen title={t('account.delete')} help={t('account.deleteHelp')}>
      <Callout tone="warn" text={t('account.deleteWarning')} />
      <Text>{t(`account.deleteText.${role}`)}</Text>
      <PasswordField control={form.control} name="password" />
      <ServerFormButton form={form} variant="danger" label={t('account.delete')} />
    </Screen>
  );
}
