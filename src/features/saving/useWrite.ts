import { useSession } from '@/auth/store';
import { showToast } from '@/components/Toast';
import type { Action } from '@/db/action';
import { failureText } from './failureText';
import { useGate } from './useGate';

export type Write = <Result>(
  work: (action: Action) => Promise<Result>,
  onSaved?: (result: Result) => unknown,
) => Promise<void>;

/** Runs an action, all or nothing, and shows a failure. For settings, which outlive the trial. */
export function useUngatedWrite(): Write {
  const { logbook } = useSession();
  return (work, onSaved) =>
    logbook.act(work).then(
      (result) => void onSaved?.(result),
      (error) => showToast({ text: failureText(error), failure: true }),
    );
}

/** Every write to farm records. After the trial it opens Plans instead. */
export function useWrite(): Write {
  const mayWrite = useGate();
  const write = useUngatedWrite();
  return async (work, onSaved) => {
    if (mayWrite()) await write(work, onSaved);
  };
}
