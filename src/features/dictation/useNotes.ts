import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSession } from '@/auth/store';
import type { Day } from '@/core/days';
import { LIMITS } from '@/core/limits';
import * as field from '@/core/records/fields';
import { useScratch } from '@/features/saving/useScratch';
import { useWrite } from '@/features/saving/useWrite';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';
import { saveNotes, sortNow, type Notes } from './actions';
import type { Subject } from './reads';
import { notesKey } from './scratchKeys';

export type NotePad = Pick<Notes, 'words' | 'day'> & {
  /** How many characters the transcript can still take. */
  room: number;
  saving: boolean;
  setWords(words: string): void;
  setDay(day: Day): void;
  discard(): void;
  /** Moves the words into the visit. After a failure they stay where they are. */
  save(onSaved: () => void): Promise<void>;
};

/** How long the server gets to sort a visit before the phone does it. */
const SERVER_MS = 500;

const hasWords = ({ words }: Notes): boolean => words.trim() !== '';

/** The words being spoken or typed for a visit, saved as they arrive. They load beside it. */
export function useNotes(id: string, subject?: Subject | null): NotePad | undefined {
  const { engine } = useSession();
  const { language } = useFormat();
  const write = useWrite();
  const [saving, setSaving] = useState(false);
  const day = field.day.catch(useToday()).parse(useLocalSearchParams().day);
  const blank: Notes = { farmId: subject?.farm.id ?? '', day, language, words: '' };
  const scratch = useScratch(notesKey(id), blank, hasWords);
  if (!scratch || !subject) return undefined;
  const { visit } = subject;
  const { value: notes, latest, update, clear } = scratch;

  /** With no signal the visit stays pending. With a slow one, nobody is kept waiting. */
  async function awaitSorting(): Promise<void> {
    await Promise.race([engine.sync(), new Promise((done) => setTimeout(done, SERVER_MS))]);
    if (engine.getStatus().connection === 'online') await write((action) => sortNow(action, id));
  }

  async function save(onSaved: () => void): Promise<void> {
    let saved = false;
    setSaving(true);
    await write(
      (action) => saveNotes(action, id, latest()),
      () => (saved = true),
    );
    if (saved) {
      await awaitSorting();
      onSaved();
      clear();
    }
    setSaving(false);
  }

  return {
    words: notes.words,
    day: notes.day,
    room: LIMITS.transcript - (visit?.transcript ? visit.transcript.length + 1 : 0),
    saving,
    setWords: (words) => update((before) => ({ ...before, words })),
    setDay: (day) => update((before) => ({ ...before, day })),
    discard: clear,
    save,
  };
}
