import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { signUp } from '@/features/auth/calls';
import {
  EmailField,
  NameField,
  PasswordField,
  PhoneField,
  RoleField,
} from '@/features/auth/components/AuthFields';
import { signUpForm } from '@/features/auth/signUpForm';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function SignUp(): ReactElement {
  const { t } = useTranslation();
  // No role is chosen for anyone: an account keeps its role for good.
  const form = useServerForm(signUpForm, { name: '', email: '', password: '', phone: '' }, signUp);
  const { control } = form;
  const scroll = useRef<ScrollView>(null);

  async function submit(): Promise<void> {
    await form.submit();
    // A wrong text field takes the focus, which brings it into view. The cards cannot.
    if (control.getFieldState('role').invalid) scroll.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen scrollRef={scroll} title={t('auth.signUp')} help={t('auth.signUpHelp')}>
      <Text ink="quiet">{t('auth.trial')}</Text>
      <RoleField control={control} name="role" />
      <NameField control={control} name="name" />
      <PhoneField control={control} name="phone" />
      <EmailField control={control} name="email" />
      <PasswordField isNew control={control} name="password" />
      <ServerFormButton form={{ ...form, submit }} label={t('auth.signUp')} />
    </Screen>
  );
}
