import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { resetPasswordInput } from '@/core/accounts';
import { resetPassword } from '@/features/auth/calls';
import { CodeField, EmailField, PasswordField } from '@/features/auth/components/AuthFields';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function ResetPassword(): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(
    resetPasswordInput,
    { email: '', code: '', newPassword: '' },
    resetPassword,
  );
  const { control } = form;
  return (
    <Screen title={t('auth.forgot')} help={t('auth.resetText')}>
      <Text ink="quiet">{t('auth.resetText')}</Text>
      <EmailField control={control} name="email" />
      <CodeField control={control} name="code" label={t('auth.resetCode')} />
      <PasswordField isNew control={control} name="newPassword" label={t('auth.newPassword')} />
      <ServerFormButton form={form} label={t('auth.reset')} />
    </Screen>
  );
}
