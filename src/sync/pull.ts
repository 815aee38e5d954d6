import { ApiError } from '@/api/client';
import { ENTITIES } from '@/core/records/entities';
import type { Page } from '@/core/sync/protocol';
import { saveCopies, type Writer } from '@/db/rows';
import { finishUploads } from './photos';
import { readProgress, saveProgress, type Progress } from './progress';
import { keyOf, rebase, type ServerCopy } from './rebase';
import type { Round } from './round';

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

async function fetchPage(
  { logbook, calls, account }: Round,
  { cursor, mark }: Progress,
): Promise<Page> {
  const page = await calls.pull(cursor, mark);
  // Another account's records must never reach this one's database.
  if (page.me.id !== account.id) throw new ApiError('sessionEnded', { code: 'signInNeeded' });
  await logbook.correctClock(Date.parse(page.serverTime));
  return page;
}

/** Lets a request leave, and the screen draw, before a long write. */
const breathe = (): Promise<void> => new Promise((resume) => setTimeout(resume));

/** Takes every page past the cursor. Gives whether there was anything new. */
export async function pull(
  round: Round,
  onPage: (page: Page, progress: Progress) => void,
): Promise<boolean> {
  const { logbook } = round;
  let progress = await readProgress(logbook.db);
  let hasNews = false;
  for (let next: Promise<Page> | null = fetchPage(round, progress); next;) {
    const page: Page = await next;
    const count = Object.values(page.records).reduce((sum, { length }) => sum + length, 0);
    progress = {
      cursor: page.cursor,
      mark: page.more ? progress.mark : '',
      lastSyncedAt: page.more ? progress.lastSyncedAt : page.serverTime,
      received: progress.received + (progress.lastSyncedAt ? 0 : count),
    };
    // The next page travels while this one is saved. Its failure is met when it is awaited.
    next = page.more ? fetchPage(round, progress) : null;
    if (next) await Promise.race([next.catch(() => {}), breathe()]);
    await logbook.write(async (writer) => {
      if (count > 0) await saveRecords(writer, page.records);
      await saveProgress(writer, progress);
    });
    hasNews ||= count > 0;
    onPage(page, progress);
  }
  return hasNews;
}
