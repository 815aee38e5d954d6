import { openURL } from 'expo-linking';

/** The one form that the browsers of both iPhones and Android phones read. */
export const BODY_MARK = '?&';

const HANDOVER_MS = 1_500;

/** A browser never says that a link failed, but the page loses the focus when one works. */
export function openPhoneLink(link: string): Promise<boolean> {
  return new Promise((settle) => {
    addEventListener('blur', () => settle(true), { once: true });
    setTimeout(() => settle(document.hidden), HANDOVER_MS);
    void openURL(link);
  });
}
