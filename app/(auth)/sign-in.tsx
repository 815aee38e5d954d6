import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signInInput } from '@/core/accounts';
import { signIn } from '@/features/auth/calls';
import { EmailField, PasswordField } from '@/features/auth/components/AuthFields';
import { Logo } from '@/features/auth/components/Logo';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(signInInput, { email: '', password: '' }, signIn);
  return (
    <Screen root emblem={<Logo />} title={t('common.appName')} help={t('auth.signInHelp')}>
      <Text ink="quiet" className="-mt-3 text-center">
        {t('auth.tagline')}
      </Text>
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
