import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

/** Android refuses more than 4,000 characters at once. */
const PIECE = /[^]{1,3000}(?:\s|$)|[^]{3000}/g;

let endReading: (() => void) | undefined;

export function stopSpeaking(): void {
  if (!endReading) return;
  endReading();
  endReading = undefined;
  void Speech.stop();
}

/** Reads the text in place of any other. Resolves once it has ended or been stopped. */
export function speak(text: string, locale: string): Promise<void> {
  stopSpeaking();
  const pieces = text.match(PIECE) ?? [];
  if (pieces.length === 0) return Promise.resolve();
  return new Promise((end) => {
    endReading = end;
    pieces.forEach((piece, index) =>
      Speech.speak(piece, {
        // Android takes the whole tag for a language, and then finds no voice for it.
        language: Platform.OS === 'android' ? locale.split('-')[0] : locale,
        // The app's own session may be muted, or still set up for recording.
        useApplicationAudioSession: false,
        onDone: index === pieces.length - 1 ? end : undefined,
        onStopped: end,
        onError: () => end(),
      }),
    );
  });
}
