import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/auth/session';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signInInput } from '@/core/accounts';
import { signIn } from '@/features/auth/calls';
import { PasswordField } from '@/features/auth/components/AuthFields';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';
import { useIfStillHere } from '@/hooks/useIfStillHere';

export default function SignInAgain(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().account;
  const ifStillHere = useIfStillHere();
  const form = useServerForm(signInInput, { email, password: '' }, async (input) => {
    await signIn(input);
    ifStillHere(goBack);
  });
  return (
    <Screen title={t('auth.signInAgain')} help={t('auth.signInAgainHelp')}>
      <Text>{t('auth.signInAgainText', { email })}</Text>
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <ServerFormButton form={form} label={t('auth.signIn')} />
      {/* Signing out keeps unsent work, and leads to the screen with the reset form. */}
      <Button variant="plain" label={t('auth.forgot')} onPress={signOut} />
    </Screen>
  );
}
