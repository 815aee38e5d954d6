import type { Day } from '@/core/days';
import { extendDraft } from '@/core/dictation/draft';
import type { Language } from '@/core/languages';
import type { Visit } from '@/core/records/entities';
import type { Action } from '@/db/action';

/** Words spoken or typed for a visit, kept on the phone until they join its transcript. */
export type Notes = {
  /** An unplanned visit has no record until it has words, so the notes name its farm. */
  farmId: string;
  /** The day of the visit, which its reminders count from. */
  day: Day;
  language: Language;
  words: string;
};

export const NOTES_PREFIX = 'dictation/';
export const notesKey = (visitId: string): string => NOTES_PREFIX + visitId;

/** Marks a confirmed visit that has new words, until those are confirmed too. */
export const CORRECTION_PREFIX = 'correction/';
export const correctionKey = (visitId: string): string => CORRECTION_PREFIX + visitId;

/** Adds words to a visit's transcript, to be sorted at the next sync. */
export async function addDictation(
  action: Action,
  visitId: string,
  words: string,
  language: Language,
): Promise<void> {
  const visit = await action.get('visit', visitId);
  // A visit names one language, so words that wait in another are sorted before it changes.
  const leftOver = visit.structuring === 'pending' && visit.language !== language;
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
  if (visit.status === 'done') await action.setScratch(correctionKey(visitId), {});
}

/** Planned, with nothing dictated yet. */
export const isUntouched = (visit: Visit): boolean =>
  visit.status === 'scheduled' && !visit.transcript;
