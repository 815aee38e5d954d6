import { useSession } from '@/auth/store';
import type { Action } from '@/db/action';
import { showFailure } from './failureText';
import { useGate } from './useGate';

export type Write = <Result>(
  work: (action: Action) => Promise<Result>,
  onSaved?: (result: Result) => unknown,
) => Promise<void>;

/** Runs an action, all or nothing, and shows a failure. For settings, which outlive the trial. */
export function useUngatedWrite(): Write {
  const { logbook } = useSession();
  return (work, onSaved) => logbook.act(work).then((result) => void onSaved?.(result), showFailure);
}

/** Every write to farm records. After the trial it opens Plans instead. */
export function useWrite(): Write {
  const mayWrite = useGate();
  const write = useUngatedWrite();
  return async (work, onSaved) => {
    if (mayWrite()) await write(work, onSaved);
  };
}
