import type * as Library from 'expo-speech-recognition';

export type SpeechModule = typeof Library.ExpoSpeechRecognitionModule;

/** Null in a build without the native module, where importing the library throws. */
export function speechModule(): SpeechModule | null {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return (require('expo-speech-recognition') as typeof Library).ExpoSpeechRecognitionModule;
  } catch {
    return null;
  }
}
