import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { flag, readFlag } from '@/core/problems';
import { fieldErrorText } from '@/locales/problemText';
import { Chips, type Choice } from './Chips';
import { DayField } from './DayField';
import { Labelled } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';

/** Ties a control to one field of a react-hook-form form. */
export type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  /** What to say when it is left empty, such as "Type your email". */
  missing?: string;
};

/** The field, and its error as the sentence to show under it. */
export function useBinding<Values extends FieldValues, Output>({
  control,
  name,
  label,
  missing,
}: Binding<Values, Output>): ControllerRenderProps<Values> & { error?: string } {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  if (missing && message === flag('required')) return { ...field, error: missing };
  return { ...field, error: message && fieldErrorText(readFlag(message, label)) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  missing,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const binding = { control, name, missing, label: props.label };
  const { ref, value, onChange, onBlur, error } = useBinding(binding);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormDay<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactElement {
  const { value, onChange, error } = useBinding(binding);
  return <DayField label={binding.label} value={value} onChange={onChange} error={error} />;
}

export function FormChips<Values extends FieldValues, Output>({
  choices,
  ...binding
}: Binding<Values, Output> & { choices: readonly Choice<string | null>[] }): ReactElement {
  const { value, onChange, error } = useBinding(binding);
  return (
    <Labelled label={binding.label} error={error}>
      <Chips label={binding.label} choices={choices} chosen={value} onPress={onChange} />
    </Labelled>
  );
}
