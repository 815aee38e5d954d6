import { useCallback, useEffect, useRef, useState } from 'react';
import { useSession } from '@/auth/store';
import { showFailure } from './failureText';

export type Scratch<Value> = {
  value: Value;
  /** The value right now, for code that began in an earlier render. */
  latest(): Value;
  /** Saves at once, on this phone only. */
  update(change: (value: Value) => Value): void;
  /** Goes back to the blank value, and leaves nothing on the phone. */
  clear(): void;
};

/**
 * State that outlives its screen and the app. Null while it loads. A value that is not worth
 * keeping is left off the phone, where it would count as unsent work.
 */
export function useScratch<Value>(
  key: string,
  blank: Value,
  worthKeeping: (value: Value) => boolean,
): Scratch<Value> | null {
  const { scratch } = useSession().logbook;
  const [loaded, setLoaded] = useState<{ kept?: Value }>();
  // Changes can come faster than renders.
  const latest = useRef<Value>(undefined);

  const show = useCallback((kept?: Value): void => {
    latest.current = kept;
    setLoaded({ kept });
  }, []);

  useEffect(() => void scratch.get<Value>(key).then(show, showFailure), [scratch, key, show]);

  function keep(value?: Value): void {
    show(value);
    (value && worthKeeping(value) ? scratch.set(key, value) : scratch.drop(key)).catch(showFailure);
  }

  if (!loaded) return null;
  return {
    value: loaded.kept ?? blank,
    latest: () => latest.current ?? blank,
    update: (change) => keep(change(latest.current ?? blank)),
    clear: () => keep(),
  };
}
