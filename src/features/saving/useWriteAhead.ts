import { useState } from 'react';
import type { Action } from '@/db/action';
import { useGate } from './useGate';
import { useUngatedWrite } from './useWrite';

type WriteAhead<Value> = (value: Value, work: (action: Action) => Promise<void>) => Promise<void>;

/** Like `useWrite`, but the new value shows before the disk has it. A failure takes it back. */
export function useWriteAhead<Value>(stored: Value): [shown: Value, write: WriteAhead<Value>] {
  const mayWrite = useGate();
  const write = useUngatedWrite();
  const [ahead, setAhead] = useState<{ value: Value; over: Value }>();
  if (ahead && ahead.over !== stored) setAhead(undefined);

  const writeAhead: WriteAhead<Value> = async (value, work) => {
    if (!mayWrite()) return;
    setAhead({ value, over: stored });
    let saved = false;
    await write(work, () => (saved = true));
    if (!saved) setAhead(undefined);
  };
  return [ahead ? ahead.value : stored, writeAhead];
}
