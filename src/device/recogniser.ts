import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechModule } from './speechModule';

export type SpeechError = ExpoSpeechRecognitionErrorCode;

export type SpeechEvent =
  | { type: 'start' }
  | { type: 'words'; text: string; final: boolean }
  /** From 0, silence, to 1. */
  | { type: 'level'; level: number }
  | { type: 'error'; error: SpeechError }
  | { type: 'end' };

/** One way of recognising a language: on the phone itself, or through the platform's service. */
export type Engine = { locale: string; onDevice: boolean };

/** One stretch of listening. The platform ends it whenever it likes. */
export type Listening = {
  /** Asks for the last words. */
  stop(): void;
  /** Frees the microphone. No event follows. */
  close(): void;
};

export type Recogniser = {
  allow(): Promise<'granted' | 'denied' | 'absent'>;
  listen(engine: Engine, hints: string[], onEvent: (event: SpeechEvent) => void): Listening;
};

export const recogniser: Recogniser = {
  async allow() {
    const speech = speechModule();
    if (!speech) return 'absent';
    // A browser asks by itself, and refuses with an error event.
    if (Platform.OS === 'web') return speech.isRecognitionAvailable() ? 'granted' : 'absent';
    // A phone's own answer to "is it available?" is no whenever it has no signal, so it must try.
    return (await speech.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  listen({ locale, onDevice }, hints, onEvent) {
    const speech = speechModule()!;
    let open = true;
    let running = true;
    // On the web a removed listener goes on hearing its session.
    const send = (event: SpeechEvent): void => void (open && onEvent(event));
    const subscriptions = [
      speech.addListener('start', () => {
        running = true;
        send({ type: 'start' });
      }),
      speech.addListener('result', ({ results, isFinal }) =>
        send({ type: 'words', text: results[0]?.transcript ?? '', final: isFinal }),
      ),
      speech.addListener('volumechange', ({ value }) =>
        send({ type: 'level', level: Math.max(0, Math.min(1, value / 10)) }),
      ),
      // A browser measures no volume, but it does tell speech from silence.
      speech.addListener('speechstart', () => send({ type: 'level', level: 0.7 })),
      speech.addListener('speechend', () => send({ type: 'level', level: 0 })),
      speech.addListener('error', ({ error }) => send({ type: 'error', error })),
      speech.addListener('end', () => {
        running = false;
        send({ type: 'end' });
      }),
    ];
    speech.start({
      lang: locale,
      requiresOnDeviceRecognition: onDevice,
      contextualStrings: hints,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      // Android punctuates only on the device.
      addsPunctuation: Platform.OS === 'ios' || onDevice,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: 150 },
    });
    return {
      stop: () => speech.stop(),
      close() {
        open = false;
        subscriptions.forEach((subscription) => subscription.remove());
        if (running) speech.abort();
      },
    };
  },
};
