import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Ignores further taps, and reports `busy`, until a handler's promise has settled. */
export function usePress(onPress: PressHandler): { busy: boolean; press: () => void } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function press(): void {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { busy, press };
}
