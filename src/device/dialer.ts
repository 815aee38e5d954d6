import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** What stands between an SMS link's number and its text. */
export const BODY_MARK = Platform.OS === 'ios' ? '&' : '?';

/** Whether the phone took the link. `canOpenURL` is no guide: on Android it is falsely false. */
export const openPhoneLink = (link: string): Promise<boolean> =>
  openURL(link).then(
    () => true,
    () => false,
  );
