import { useEffect, useState } from 'react';

/** Whether the component has been on screen for this long. */
export function useElapsed(milliseconds: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setElapsed, milliseconds, true);
    return () => clearTimeout(timer);
  }, [milliseconds]);
  return elapsed;
}
