import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSession } from '@/auth/store';
import { sameValue } from '@/core/sync/merge';
import { showFailure } from './failureText';

export type KeptFormOptions<Typed extends FieldValues, Output> = {
  /** Names what is being edited, such as `task/new`. Unsaved changes are kept under it. */
  key: string;
  schema: z.ZodType<Output, Typed>;
  /** What the record holds now. Untouched fields follow it while the form is open. */
  values: Typed;
};

export type KeptForm<Typed extends FieldValues, Output> = UseFormReturn<Typed, unknown, Output> & {
  /** Set when the form opened with changes left from an earlier visit to it. */
  discardResumed?: () => void;
};

/** Where a form's changes are in `scratch`. Whoever saves the form drops them. */
export const keptFormKey = (key: string): string => `form/${key}`;

/** What is half typed is saved on the phone, and is there on return. */
export function useKeptForm<Typed extends FieldValues, Output>({
  key,
  schema,
  values,
}: KeptFormOptions<Typed, Output>): KeptForm<Typed, Output> {
  const { scratch } = useSession().logbook;
  const [resumed, setResumed] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { setValue, subscribe } = form;
  const scratchKey = keptFormKey(key);

  const keep = useEffectEvent((typed: Typed) => {
    const edits = Object.entries(typed).filter(([name, value]) => !sameValue(value, values[name]));
    const kept = edits.length
      ? scratch.set(scratchKey, Object.fromEntries(edits))
      : scratch.drop(scratchKey);
    kept.catch(showFailure);
  });

  useEffect(() => {
    void scratch.get<Typed>(scratchKey).then((edits) => {
      for (const [name, value] of Object.entries(edits ?? {})) {
        setValue(name as Path<Typed>, value, { shouldDirty: true });
      }
      setResumed(!!edits);
    });
    return subscribe({
      formState: { values: true },
      callback: ({ name, values: typed }) => name && keep(typed),
    });
  }, [scratch, scratchKey, setValue, subscribe]);

  function discardResumed(): void {
    form.reset(values, { keepDirtyValues: false });
    setResumed(false);
    void scratch.drop(scratchKey);
  }

  return { ...form, discardResumed: resumed ? discardResumed : undefined };
}
