import { setStringAsync as copyText } from 'expo-clipboard';
import type { ShareOutcome } from './share';

export { copyText };

/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) return copyText(text).then(() => 'copied');
  }
  return 'offered';
}
