import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const keepToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, token, OPTIONS);

export const dropToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
