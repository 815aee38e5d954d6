import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { goBack } from '@/components/ScreenFrame';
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

const pick = <Values extends object>(values: Values, names: object): Partial<Values> =>
  Object.fromEntries(Object.entries(values).filter(([name]) => name in names)) as Partial<Values>;

/** A form over a record. What is half typed is saved on the phone, and is there on return. */
export function useRecordForm<Typed extends FieldValues, Output extends object, Result>({
  save,
  onSaved = () => goBack(),
  outlivesTrial = false,
  ...options
}: Options<Typed, Output, Result>): RecordForm<Typed, Output> {
  const [gated, ungated] = [useWrite(), useUngatedWrite()];
  const write = outlivesTrial ? ungated : gated;
  const form = useKeptForm(options);
  const { dirtyFields } = form.formState;

  // The screen can still be tapped while it closes, which would add the record twice.
  const saved = useRef(false);

  async function saveOnce(output: Output): Promise<void> {
    if (saved.current) return;
    await write(
      async (action) => {
        await action.dropScratch(keptFormKey(options.key));
        return save(action, output, pick(output, dirtyFields));
      },
      (result) => {
        saved.current = true;
        onSaved(result);
      },
    );
  }

  return { ...form, submit: () => form.handleSubmit(saveOnce)() };
}
