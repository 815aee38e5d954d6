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

  async function announceNews(): Promise<void> {
    // News waits for the end of a sync, so that several pages make one summary.
    const news = sync.getStatus().syncing ? [] : await takeNewTasks(logbook);
    await askOnce(logbook, notifier);
    if (!signal.aborted) await announceTasks(notifier, news);
  }

  function refresh({ withNews }: { withNews: boolean }): void {
    async function update(): Promise<void> {
      if (signal.aborted || !sync.getStatus().firstSyncDone) return;
      if (withNews) await announceNews();
      await planReminders(new Date());
    }
    lastInLine = lastInLine.then(update).catch((error) => {
      if (!signal.aborted) onFault(error);
    });
  }
  const replan = (): void => refresh({ withNews: false });

  // Only a sync brings news. Its end also catches a new day, time zone or permission.
  const stopSync = sync.subscribe(() => !sync.getStatus().syncing && refresh({ withNews: true }));
  const stopChanges = logbook.onChange((tables) => tables.has('task') && replan());
  i18n.on('languageChanged', replan);
  refresh({ withNews: true });

  return () => {
    abort.abort();
    stopSync();
    stopChanges();
    i18n.off('languageChanged', replan);
  };
}
