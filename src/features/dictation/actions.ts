import type { Day } from '@/core/days';
import { extendDraft } from '@/core/dictation/draft';
import type { Language } from '@/core/languages';
import type { Visit } from '@/core/records/entities';
import type { Action } from '@/db/action';
import { readKey } from '@/db/keyed';
import { notesKey } from './scratchKeys';

/** Words spoken or typed for a visit, kept on the phone until they join its transcript. */
export type Notes = {
  /** An unplanned visit has no record until it has words, so the notes name its farm. */
  farmId: string;
  /** The day of the visit, which its reminders count from. */
  day: Day;
  language: Language;
  words: string;
};

/** Adds words to a visit's transcript, to be sorted at the next sync. */
export async function addDictation(
  action: Action,
  visitId: string,
  words: string,
  language: Language,
): Promise<void> {
  const visit = await action.get('visit', visitId);
  // Each take is sorted alone, in its own language, so one that still waits is sorted now.
  const leftOver = visit.structuring === 'pending';
  await action.update('visit', visitId, {
    transcript: visit.transcript ? `${visit.transcript}\n${words}` : words,
    language,
    structuring: 'pending',
    ...(leftOver && { draft: extendDraft(visit.draft, visit) }),
  });
}

/** Queues the notes, once. The first words settle the visit's day, and make it if unplanned. */
export async function saveNotes(action: Action, visitId: string, notes: Notes): Promise<void> {
  const { farmId, day, language, words } = notes;
  const { adviserId } = await action.get('farm', farmId);
  const visit = await action.create('visit', { id: visitId, farmId, adviserId, scheduledFor: day });
  if (isUntouched(visit)) await action.update('visit', visitId, { scheduledFor: day });
  await addDictation(action, visitId, words.trim(), language);
  await action.dropScratch(notesKey(visitId));
}

/** Sorts on the phone what the server would sort after a sync. */
export async function sortNow(action: Action, visitId: string): Promise<void> {
  const visit = await action.get('visit', visitId);
  if (visit.structuring === 'ready') return;
  const draft = extendDraft(visit.draft, visit);
  await action.update('visit', visitId, { draft, structuring: 'ready' });
}

/** Adds a visit's broken-off words to its transcript. */
export async function keepNotes(action: Action, visitId: string): Promise<void> {
  const notes = await action.query((db) => readKey<Notes>(db, 'scratch', notesKey(visitId)));
  if (notes) await addDictation(action, visitId, notes.words, notes.language);
  await action.dropScratch(notesKey(visitId));
}

/** Planned, with nothing dictated yet. */
export const isUntouched = (visit: Visit): boolean =>
  visit.status === 'scheduled' && !visit.transcript;
