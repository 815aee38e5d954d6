import { readKey, writeKey } from '@/db/keyed';
import type { Logbook } from '@/db/logbook';
import type { NoticeText, Notifier } from '@/device/notifier';
import { i18n } from '@/locales/i18n';
import { untouchedTasks, type NoticedTask } from './reads';

const NAMED_IN_SUMMARY = 5;

/** The tasks that have come since the last call. The first call, after a first sync, gives none. */
export function takeNewTasks(logbook: Logbook): Promise<NoticedTask[]> {
  return logbook.write(async (writer) => {
    const tasks = await untouchedTasks(writer.db);
    const known = await readKey<string[]>(writer.db, 'meta', 'knownTasks');
    const ids = tasks.map(({ id }) => id);
    if (known?.join() !== ids.join()) await writeKey(writer, 'meta', 'knownTasks', ids);
    const seen = new Set(known ?? ids);
    return tasks.filter(({ id }) => !seen.has(id));
  });
}

function summaryOf(tasks: NoticedTask[]): NoticeText {
  const titles = tasks.slice(0, NAMED_IN_SUMMARY).map(({ title }) => title);
  return { title: i18n.t('notices.newTasks', { count: tasks.length }), body: titles.join('\n') };
}

/** One notice, however many tasks there are. */
export async function announceTasks(notifier: Notifier, tasks: NoticedTask[]): Promise<void> {
  const [first, second] = tasks;
  if (!first || !(await notifier.isAllowed())) return;
  if (second) return notifier.announce(null, summaryOf(tasks));
  const title = i18n.t('notices.newTask', { farm: first.farm });
  await notifier.announce(first.id, { title, body: first.title });
}
