// Where a visit's unfinished work is kept on the phone.

/** Words that have not joined the transcript. */
export const NOTES_PREFIX = 'dictation/';
export const notesKey = (visitId: string): string => NOTES_PREFIX + visitId;

/** What was changed in Review and not confirmed. */
export const EDITS_PREFIX = 'review/';
export const editsKey = (visitId: string): string => EDITS_PREFIX + visitId;
