import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Most reads and writes end sooner than this, and a spinner would only flicker. */
export const PATIENCE_MS = 200;

/** Ignores further taps until a handler's promise has settled, and reports `busy` if it is slow. */
export function usePress(onPress: PressHandler): { busy: boolean; press: () => void } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function press(): void {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(setBusy, PATIENCE_MS, true);
    void result.finally(() => {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    });
  }

  return { busy, press };
}
