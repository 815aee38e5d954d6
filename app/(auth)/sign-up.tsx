import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChips } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ROLES } from '@/core/accounts';
import { signUp } from '@/features/auth/calls';
import {
  EmailField,
  NameField,
  PasswordField,
  PhoneField,
} from '@/features/auth/components/AuthFields';
import { signUpForm } from '@/features/auth/signUpForm';
import { ServerFormButton } from '@/features/saving/components/ServerFormButton';
import { useServerForm } from '@/features/saving/useServerForm';

export default function SignUp(): ReactElement {
  const { t } = useTranslation();
  // No role is chosen for anyone: an account keeps its role for good.
  const form = useServerForm(signUpForm, { name: '', email: '', password: '', phone: '' }, signUp);
  const { control } = form;
  const roles = ROLES.map((role) => ({ value: role, label: t(`auth.${role}`) }));
  return (
    <Screen title={t('auth.signUp')} help={t('auth.signUpHelp')}>
      <Text ink="quiet">{t('auth.trial')}</Text>
      <NameField control={control} name="name" />
      <PhoneField control={control} name="phone" />
      <EmailField control={control} name="email" />
      <PasswordField isNew control={control} name="password" />
      <FormChips control={control} name="role" label={t('auth.role')} choices={roles} />
      <ServerFormButton form={form} label={t('auth.signUp')} />
    </Screen>
  );
}
