import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type Binding } from '@/components/FormFields';
import type { TextFieldProps } from '@/components/TextField';
import { phoneInput } from '@/core/typed';
import { phoneRegion } from '@/device/region';

/** Names the country code that it assumes: many phones are set to a region that they are not in. */
export function FormPhone<Values extends FieldValues, Output>({
  hint,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const typed: string = useWatch({ control: props.control, name: props.name });
  const stored = phoneInput(phoneRegion()).safeParse(typed).data ?? '';
  const code = parsePhoneNumberFromString(stored)?.countryCallingCode;
  return (
    <FormText inputMode="tel" hint={code ? t('contact.countryCode', { code }) : hint} {...props} />
  );
}
