import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSession } from '@/auth/store';
import { goBack } from '@/components/ScreenFrame';
import { showToast } from '@/components/Toast';
import type { Action } from '@/db/action';
import { failureText } from './failureText';
import { useWrite } from './useWrite';

type Options<Typed extends FieldValues, Output, Result> = {
  /** Names what is being edited, such as `task/new`. Unsaved changes are kept under it. */
  key: string;
  schema: z.ZodType<Output, Typed>;
  /** What the record holds now. Untouched fields follow it while the form is open. */
  values: Typed;
  /** An edit saves only `changed`, so that it cannot undo someone else's edit to another field. */
  save(action: Action, all: Output, changed: Partial<Output>): Promise<Result>;
  /** By default the screen closes. */
  onSaved?(result: Result): void;
};

export type RecordForm<Typed extends FieldValues, Output> = UseFormReturn<
  Typed,
  unknown,
  Output
> & {
  submit(): Promise<void>;
  /** Set when the form opened with changes left from an earlier visit to it. */
  discardResumed?: () => void;
};

const pick = <Values extends object>(values: Values, names: object): Partial<Values> =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name in names)) as Partial<Values>;

/** A form over a record. What is half typed is saved on the phone, and is there on return. */
export function useRecordForm<Typed extends FieldValues, Output extends object, Result>({
  key,
  schema,
  values,
  save,
  onSaved = () => goBack(),
}: Options<Typed, Output, Result>): RecordForm<Typed, Output> {
  const { scratch } = useSession().logbook;
  const write = useWrite();
  const [resumed, setResumed] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { setValue, subscribe, formState } = form;
  const { dirtyFields } = formState;
  const scratchKey = `form/${key}`;

  const keep = useEffectEvent((typed: Typed) => {
    const edits = Object.entries(typed).filter(([name, value]) => value !== values[name]);
    const kept = edits.length
      ? scratch.set(scratchKey, Object.fromEntries(edits))
      : scratch.drop(scratchKey);
    kept.catch((error) => showToast({ text: failureText(error), failure: true }));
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

  const submit = form.handleSubmit((output) =>
    write(async (action) => {
      await action.dropScratch(scratchKey);
      return save(action, output, pick(output, dirtyFields));
    }, onSaved),
  );

  function discardResumed(): void {
    form.reset(values, { keepDirtyValues: false });
    setResumed(false);
    void scratch.drop(scratchKey);
  }

  return { ...form, submit, discardResumed: resumed ? discardResumed : undefined };
}
