import { ApiError } from '@/api/client';
import { ENTITIES } from '@/core/records/entities';
import type { Page } from '@/core/sync/protocol';
import { saveCopies, type Writer } from '@/db/rows';
import { finishUploads } from './photos';
import { readProgress, saveProgress, type Progress, type Round } from './progress';
import { keyOf, rebase, type ServerCopy } from './rebase';

async function saveRecords(writer: Writer, records: Page['records']): Promise<void> {
  const edited = await writer.db.selectFrom('serverCopy').select(['entity', 'recordId']).execute();
  const editedKeys = new Set(edited.map(keyOf));
  const bases: ServerCopy[] = [];
  for (const entity of ENTITIES) {
    const untouched = (records[entity] ?? []).filter((copy) => {
      const base = { entity, recordId: copy.id, copy };
      const isEdited = editedKeys.size > 0 && editedKeys.has(keyOf(base));
      if (isEdited) bases.push(base);
      return !isEdited;
    });
    await saveCopies(writer, entity, untouched);
  }
  await rebase(writer, bases);
  if (records.photo?.length) await finishUploads(writer, records.photo);
}

/** Takes every page past the cursor. Gives whether there was anything new. */
export async function pull(
  { logbook, calls, account }: Round,
  onPage: (page: Page, progress: Progress) => void,
): Promise<boolean> {
  let progress = await readProgress(logbook.db);
  let hasNews = false;
  for (let more = true; more;) {
    const page = await calls.pull(progress.cursor, progress.mark);
    // Another account's records must never reach this one's database.
    if (page.me.id !== account.id) throw new ApiError('sessionEnded', { code: 'signInNeeded' });
    await logbook.correctClock(Date.parse(page.serverTime));

    const count = Object.values(page.records).reduce((sum, { length }) => sum + length, 0);
    more = page.more;
    progress = {
      cursor: page.cursor,
      mark: more ? progress.mark : '',
      lastSyncedAt: more ? progress.lastSyncedAt : page.serverTime,
      received: progress.received + (progress.lastSyncedAt ? 0 : count),
    };
    await logbook.write(async (writer) => {
      if (count > 0) await saveRecords(writer, page.records);
      await saveProgress(writer, progress);
    });
    hasNews ||= count > 0;
    onPage(page, progress);
  }
  return hasNews;
}
