import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Day } from '@/core/days';

type Answered = { day: Day; ids: string[] };

// A task does not record when it was answered, so the phone remembers.
const useAnswered = create<Answered>()(
  persist((): Answered => ({ day: '', ids: [] }), {
    name: 'answeredToday',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const idsOn = (today: Day, { day, ids }: Answered): string[] => (day === today ? ids : []);

/** The tasks that keep their place in the list until tomorrow, with Undo in reach. */
export const useAnsweredToday = (today: Day): string[] => idsOn(today, useAnswered());

export function keepInPlace(id: string, today: Day): void {
  useAnswered.setState((kept) => ({ day: today, ids: [...new Set([...idsOn(today, kept), id])] }));
}
