// Stands in for expo-notifications, with the phone's notification centre in `phone.notices`.
import { Platform } from 'react-native';
import { phone } from './phone';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};

export async function setNotificationChannelAsync(id: string) {
  phone.notices.channels.add(id);
}

export const getPermissionsAsync = async () => ({ granted: phone.notices.granted });

export async function requestPermissionsAsync() {
  phone.notices.prompts++;
  phone.notices.granted = phone.notices.wouldAllow;
}

export async function scheduleNotificationAsync(request: any) {
  const { identifier, content, trigger } = request;
  if (Platform.OS === 'android' && !phone.notices.channels.has(trigger.channelId))
    throw new Error('No such channel.');
  if (trigger.date) phone.notices.scheduled.set(identifier, { ...content, date: trigger.date });
  else phone.notices.shown.push(content);
}

export const getAllScheduledNotificationsAsync = async () =>
  [...phone.notices.scheduled.keys()].map((identifier) => ({ identifier }));

export const cancelScheduledNotificationAsync = async (id: string) =>
  void phone.notices.scheduled.delete(id);

export const cancelAllScheduledNotificationsAsync = async () => phone.notices.scheduled.clear();

export const dismissAllNotificationsAsync = async () => void (phone.notices.shown = []);

const listeners = new Set<(response: object) => void>();

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => phone.notices.lastTap;

export const clearLastNotificationResponse = () => void (phone.notices.lastTap = null);

/** What a finger does. The app may be closed. */
export function tapNotice(content: object) {
  const response = (phone.notices.lastTap = { notification: { request: { content } } });
  listeners.forEach((listener) => listener(response));
}
