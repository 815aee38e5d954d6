import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Chosen = { farmId: string | null };

/** The farm that My Farm shows. It stays chosen after a restart. */
export const useChosenFarm = create<Chosen>()(
  persist((): Chosen => ({ farmId: null }), {
    name: 'chosenFarm',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const chooseFarm = (farmId: string): void => void useChosenFarm.setState({ farmId });
