import type { Notifier } from './notifier';

const nothing = async (): Promise<void> => {};

/** A closed page cannot show a notice without a push service, so the browser gives none. */
export const notifier: Notifier = {
  schedule: nothing,
  cancel: nothing,
  announce: nothing,
  scheduledTasks: async () => [],
  clear: nothing,
  isAllowed: async () => false,
  askPermission: nothing,
};

export const onNoticeTap = (): (() => void) => nothing;
