import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDay, type Day } from '@/core/days';

/** Timers stop in the background, so coming to the front is checked as well. */
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The phone's calendar day, which moves on at midnight under an open screen. */
export const useToday = (): Day => useSyncExternalStore(watchClock, () => toDay(new Date()));
