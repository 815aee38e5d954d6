import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';

export type NoticeText = { title: string; body: string };

/** Notices made on the phone itself. Without permission it fires nothing. */
export type Notifier = {
  /** Replaces the task's earlier notice. */
  schedule(taskId: string, date: Date, text: NoticeText): Promise<void>;
  cancel(taskId: string): Promise<void>;
  /** Shows a notice now. A summary has no task. */
  announce(taskId: string | null, text: NoticeText): Promise<void>;
  scheduledTasks(): Promise<string[]>;
  /** Removes every notice, scheduled or on show. */
  clear(): Promise<void>;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
};

const channelId = 'tasks';

/** Android shows neither a notice nor its permission prompt until a channel exists. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('notices.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const contentOf = (
  taskId: string | null,
  text: NoticeText,
): Notifications.NotificationContentInput => ({
  ...text,
  sound: true,
  data: taskId ? { taskId } : {},
});

// New tasks arrive while the app is open, and by default a notice is then dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async schedule(taskId, date, text) {
    await Notifications.scheduleNotificationAsync({
      identifier: taskId,
      content: contentOf(taskId, text),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  },
  cancel: (taskId) => Notifications.cancelScheduledNotificationAsync(taskId),
  async announce(taskId, text) {
    await Notifications.scheduleNotificationAsync({
      content: contentOf(taskId, text),
      trigger: { channelId },
    });
  },
  scheduledTasks: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  async isAllowed() {
    await openChannel();
    return (await Notifications.getPermissionsAsync()).granted;
  },
  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
};

/** Calls back once for each tap, including the one that started the app. */
export function onNoticeTap(open: (taskId: string | null) => void): () => void {
  function take(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const taskId = response.notification.request.content.data?.taskId;
    open(typeof taskId === 'string' ? taskId : null);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
