import type { Language } from '@/core/languages';
import type { Action } from '@/db/action';

/** Adds words to a visit's transcript, to be sorted at the next sync. */
export async function addDictation(
  action: Action,
  visitId: string,
  words: string,
  language: Language,
): Promise<void> {
  const { transcript } = await action.get('visit', visitId);
  await action.update('visit', visitId, {
    transcript: transcript ? `${transcript}\n${words}` : words,
    language,
    structuring: 'pending',
  });
}
