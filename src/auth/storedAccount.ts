import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '@/core/accounts';

// The last known account lets a stored session open with no connection.
const KEY = 'account';

export async function readAccount(): Promise<Account | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
}

export const keepAccount = (account: Account): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(account));

export const dropAccount = (): Promise<void> => AsyncStorage.removeItem(KEY);
