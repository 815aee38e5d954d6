import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, useBinding, type Binding } from '@/components/FormFields';
import { Labelled } from '@/components/Labelled';
import { OptionCards } from '@/components/OptionCards';
import { ROLES } from '@/core/accounts';
import { FormPhone } from '@/features/contact/components/FormPhone';

type Props<Values extends FieldValues, Output> = Omit<Binding<Values, Output>, 'label'> & {
  label?: string;
  onSubmitEditing?(): void;
};

export function RoleField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const label = t('auth.role');
  const { value, onChange, error } = useBinding({
    ...props,
    label,
    missing: t('auth.missing.role'),
  });
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`auth.${role}`),
    detail: t(`auth.roleDetail.${role}`),
  }));
  return (
    <Labelled label={label} error={error}>
      <OptionCards label={label} options={options} chosen={value} onPress={onChange} />
    </Labelled>
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('auth.name')}
      missing={t('auth.missing.name')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('auth.email')}
      missing={t('auth.missing.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      secret
      label={t('auth.password')}
      missing={t(isNew ? 'auth.missing.newPassword' : 'auth.missing.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormPhone label={t('auth.phone')} hint={t('auth.phoneHint')} autoComplete="tel" {...props} />
  );
}

/** An adviser's, gift or reset code. */
export function CodeField<Values extends FieldValues, Output>(
  props: Binding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      missing={t('auth.missing.code')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
