import type { Database } from '@/db/schema';
import type { Notifier } from '@/device/notifier';
import { i18n } from '@/locales/i18n';
import { comingTasks, noticeTime } from './reads';

/**
 * Gives a function that makes the phone's scheduled notices match the open tasks. Its first call
 * schedules them all anew; later ones touch only what differs.
 */
export function reminderPlanner(
  db: Database,
  notifier: Notifier,
  signal: AbortSignal,
): (now: Date) => Promise<void> {
  let scheduled: Map<string, string> | undefined;
  return async (now) => {
    scheduled ??= new Map((await notifier.scheduledTasks()).map((id) => [id, '']));
    const tasks = (await notifier.isAllowed()) ? await comingTasks(db, now) : [];
    const wanted = new Set(tasks.map(({ id }) => id));

    for (const id of scheduled.keys()) {
      if (wanted.has(id)) continue;
      await notifier.cancel(id);
      scheduled.delete(id);
    }
    for (const { id, title, dueDate, farm } of tasks) {
      const date = noticeTime(dueDate);
      const text = { title: i18n.t('notices.dueToday', { farm }), body: title };
      const version = JSON.stringify([date, text]);
      if (signal.aborted || scheduled.get(id) === version) continue;
      await notifier.schedule(id, date, text);
      scheduled.set(id, version);
    }
  };
}
