import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { speechHints } from '@/core/dictation/hints';
import { recogniser } from '@/device/recogniser';
import { signalRecording } from '@/device/recordingSignals';
import { stopSpeaking } from '@/device/speaker';
import { readPastProducts } from '@/features/purchases/reads';
import { useGate } from '@/features/saving/useGate';
import { useSession } from '@/auth/store';
import { useFormat } from '@/locales/format';
import { speechSetupQuery } from './queries';
import { createRecorder, type Means, type Recorder, type Trouble } from './recorder';
import type { NotePad } from './useNotes';

/** iOS asks for no more than this many hints. */
const HINTS = 100;
const PRODUCT_HINTS = 40;

export type Recording = Pick<Recorder, 'state' | 'stop'> & {
  active: boolean;
  trouble: Trouble | null;
  start(): Promise<void>;
};

/** Records into the notes while the screen is in front. `onStop` follows a Stop with words. */
export function useRecording(notes: NotePad, onStop: () => unknown): Recording {
  const { logbook } = useSession();
  const { language } = useFormat();
  const queries = useQueryClient();
  const mayWrite = useGate();
  const [{ state, record, stop, interrupt }] = useState(() => createRecorder(recogniser));
  const active = useStore(state, ({ phase }) => phase !== 'idle');
  const trouble = useStore(state, (now) => now.trouble);

  useFocusEffect(useCallback(() => interrupt, [interrupt]));

  useEffect(() => {
    if (!active) return;
    signalRecording(true);
    // Android goes to the background for its own permission prompt, before any listening.
    const watch = AppState.addEventListener('change', (app) => {
      if (app === 'background' && state.getState().phase === 'listening') interrupt();
    });
    return () => {
      watch.remove();
      signalRecording(false);
    };
  }, [active, state, interrupt]);

  async function prepare(): Promise<Means> {
    const [{ engines }, products] = await Promise.all([
      queries.ensureQueryData(speechSetupQuery(language)),
      readPastProducts(logbook.db, '', PRODUCT_HINTS),
    ]);
    const vocabulary = speechHints(language).slice(0, HINTS - products.length);
    return { engines, hints: [...vocabulary, ...products] };
  }

  async function start(): Promise<void> {
    if (!mayWrite()) return;
    stopSpeaking();
    const { words, room, setWords: onWords } = notes;
    const take = await record({ words, room, onWords, prepare });
    if (!take.trouble && take.words.trim()) await onStop();
  }

  return { state, active, trouble, start, stop };
}
