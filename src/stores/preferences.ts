import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/core/languages';
import { describePage } from '@/device/page';
import { phoneLanguage } from '@/device/region';
import { i18n } from '@/locales/i18n';

type Preferences = {
  /** Null follows the phone. */
  language: Language | null;
  voiceAssistant: boolean;
};

/** Small settings of this phone. Change one with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, voiceAssistant: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function applyLanguage({ language }: Preferences): void {
  const wanted = language ?? phoneLanguage();
  if (wanted !== i18n.language) void i18n.changeLanguage(wanted);
  describePage(i18n.t('common.appName'), wanted);
}

usePreferences.subscribe(applyLanguage);

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  applyLanguage(usePreferences.getState());
}
