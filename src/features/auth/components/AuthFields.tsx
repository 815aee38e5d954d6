import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type Binding } from '@/components/FormFields';

type Props<Values extends FieldValues, Output> = Omit<Binding<Values, Output>, 'label'> & {
  label?: string;
  onSubmitEditing?(): void;
};

export function NameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <FormText label={t('auth.name')} autoComplete="name" autoCapitalize="words" {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('auth.email')}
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
    <FormText
      label={t('auth.phone')}
      hint={t('auth.phoneHint')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

/** An adviser's, gift or reset code. */
export function CodeField<Values extends FieldValues, Output>(
  props: Binding<Values, Output>,
): ReactElement {
  return <FormText autoCapitalize="characters" autoComplete="off" autoCorrect={false} {...props} />;
}
