import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { flag } from '@/core/problems';
import { failureText, problemOf } from './failureText';

export type ServerForm<Typed extends FieldValues, Output> = {
  control: Control<Typed, unknown, Output>;
  submit(): Promise<void>;
  /** Why the last try failed. What was typed stays. */
  failure?: string;
};

/** A form that the server must answer, such as signing in or redeeming a code. */
export function useServerForm<Typed extends FieldValues, Output>(
  schema: z.ZodType<Output, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  send: (values: Output) => Promise<unknown>,
): ServerForm<Typed, Output> {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors } = useFormState({ control });
  // The keyboard's Go key and the button both submit, and the second joins the first.
  const underWay = useRef<Promise<void>>(undefined);

  /** A refusal that names one of the fields is shown under that field. */
  function explain(error: unknown): void {
    const { code, field = '', limit } = problemOf(error) ?? {};
    if (!code || !(field in defaultValues))
      return setError('root', { message: failureText(error) });
    setError(field as Path<Typed>, { message: flag(code, limit) }, { shouldFocus: true });
  }

  async function ask(values: Output): Promise<void> {
    await send(values).catch(explain);
  }

  const submit = (): Promise<void> =>
    (underWay.current ??= handleSubmit(ask)().finally(() => (underWay.current = undefined)));

  return { control, submit, failure: errors.root?.message };
}
