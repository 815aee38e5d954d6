import { readKey, writeKey } from '@/db/keyed';
import type { Logbook } from '@/db/logbook';
import type { Notifier } from '@/device/notifier';
import { i18n } from '@/locales/i18n';
import type { StatusStore } from '@/sync/status';
import { announceTasks, takeNewTasks } from './news';
import { hasOpenTask } from './reads';
import { reminderPlanner } from './reminders';

type Options = {
  logbook: Logbook;
  sync: StatusStore;
  notifier: Notifier;
  onFault(error: unknown): void;
};

/** The phone's prompt comes once, with the first task, when it is plain what notices are for. */
async function askOnce(logbook: Logbook, notifier: Notifier): Promise<void> {
  const { db } = logbook;
  if ((await readKey(db, 'meta', 'noticesAsked')) || !(await hasOpenTask(db))) return;
  await notifier.askPermission();
  await logbook.write((writer) => writeKey(writer, 'meta', 'noticesAsked', true));
}

/** Keeps an owner's notices in step with their tasks, until the function it gives is called. */
export function keepNotices({ logbook, sync, notifier, onFault }: Options): () => void {
  const abort = new AbortController();
  const { signal } = abort;
  const planReminders = reminderPlanner(logbook.db, notifier, signal);
  let lastInLine = Promise.resolve();

  async function update(): Promise<void> {
    const { firstSyncDone, syncing } = sync.getStatus();
    if (signal.aborted || !firstSyncDone) return;
    // News waits for the end of a sync, so that several pages make one summary.
    const news = syncing ? [] : await takeNewTasks(logbook);
    await askOnce(logbook, notifier);
    if (!signal.aborted) await announceTasks(notifier, news);
    await planReminders(new Date());
  }

  function refresh(): void {
    lastInLine = lastInLine.then(update).catch((error) => {
      if (!signal.aborted) onFault(error);
    });
  }

  // The end of a sync also catches a new day, time zone or permission.
  const stopSync = sync.subscribe(() => !sync.getStatus().syncing && refresh());
  const stopChanges = logbook.onChange((tables) => tables.has('task') && refresh());
  i18n.on('languageChanged', refresh);
  refresh();

  return () => {
    abort.abort();
    stopSync();
    stopChanges();
    i18n.off('languageChanged', refresh);
  };
}
