import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/goBack';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { changePasswordInput } from '@/core/accounts';
import { changePassword } from '@/features/account/calls';
import { PasswordField } from '@/features/auth/components/AuthFields';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';
import { useIfStillHere } from '@/hooks/useIfStillHere';

export default function ChangePassword(): ReactElement {
  const { t } = useTranslation();
  const ifStillHere = useIfStillHere();
  const form = useServerForm(
    changePasswordInput,
    { password: '', newPassword: '' },
    async (input) => {
      await changePassword(input);
      showToast({ text: t('account.passwordChanged') });
      ifStillHere(goBack);
    },
  );
  const { control } = form;
  return (
    <Screen title={t('account.changePassword')} help={t('account.changePasswordHelp')}>
      <Text ink="quiet">{t('account.changePasswordText')}</Text>
      <PasswordField control={control} name="password" label={t('account.currentPassword')} />
      <PasswordField isNew control={control} name="newPassword" label={t('auth.newPassword')} />
      <ServerFormButton form={form} label={t('account.changePassword')} />
    </Screen>
  );
}
