import { Share } from 'react-native';

export { setStringAsync as copyText } from 'expo-clipboard';

/** `copied` means that there was no share sheet, which the caller should say. */
export type ShareOutcome = 'offered' | 'copied';

export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
