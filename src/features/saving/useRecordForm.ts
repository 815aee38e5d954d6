import { useRef } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { goBack } from '@/components/goBack';
import { pick } from '@/core/sync/merge';
import type { Action } from '@/db/action';
import { keptFormKey, useKeptForm, type KeptForm, type KeptFormOptions } from './useKeptForm';
import { useUngatedWrite, useWrite } from './useWrite';

type Options<Typed extends FieldValues, Output, Result> = KeptFormOptions<Typed, Output> & {
  /** An edit saves only `changed`, so that it cannot undo someone else's edit to another field. */
  save(action: Action, all: Output, changed: Partial<Output>): Promise<Result>;
  /** By default the screen closes. */
  onSaved?(result: Result): void;
  /** For settings. Any other form opens Plans after the trial. */
  outlivesTrial?: boolean;
};

export type RecordForm<Typed extends FieldValues, Output> = KeptForm<Typed, Output> & {
  submit(): Promise<void>;
};

/** A form over a record. What is half typed is saved on the phone, and is there on return. */
export function useRecordForm<Typed extends FieldValues, Output extends FieldValues, Result>({
  save,
  onSaved = () => goBack(),
  outlivesTrial = false,
  ...options
}: Options<Typed, Output, Result>): RecordForm<Typed, Output> {
  const [gated, ungated] = [useWrite(), useUngatedWrite()];
  const write = outlivesTrial ? ungated : gated;
  const form = useKeptForm(options);
  const { dirtyFields } = useFormState({ control: form.control });

  // The screen can still be tapped while it closes, which would add the record twice.
  const saved = useRef(false);

  async function saveOnce(output: Output): Promise<void> {
    if (saved.current) return;
    await write(
      async (action) => {
        await action.dropScratch(keptFormKey(options.key));
        return save(action, output, pick(output, Object.keys(dirtyFields)) as Partial<Output>);
      },
      (result) => {
        saved.current = true;
        onSaved(result);
      },
    );
  }

  return { ...form, submit: () => form.handleSubmit(saveOnce)() };
}
