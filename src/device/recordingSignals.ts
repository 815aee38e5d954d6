import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'recording';

/**
 * Marks the start or the end of a recording with a knock that is felt through gloves, and keeps
 * the screen on between them. A device may refuse either, and recording goes on without.
 */
export function signalRecording(on: boolean): void {
  void Promise.allSettled([
    impactAsync(ImpactFeedbackStyle.Heavy),
    on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG),
  ]);
}
