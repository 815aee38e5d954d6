import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { signInInput } from '@/core/accounts';
import { signIn } from '@/features/auth/calls';
import { EmailField, PasswordField } from '@/features/auth/components/AuthFields';
import { Welcome } from '@/features/auth/components/Welcome';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(signInInput, { email: '', password: '' }, signIn);
  return (
    <Screen root title={t('common.appName')} help={t('auth.signInHelp')}>
      <Welcome />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <ServerFormButton form={form} label={t('auth.signIn')} />
      <Button
        variant="outline"
        label={t('auth.signUp')}
        onPress={() => router.navigate('/sign-up')}
      />
      <Button
        variant="plain"
        label={t('auth.forgot')}
        onPress={() => router.navigate('/reset-password')}
      />
    </Screen>
  );
}
