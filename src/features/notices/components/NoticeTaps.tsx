import { router } from 'expo-router';
import { useEffect } from 'react';
import { onNoticeTap } from '@/device/notifier';

/** Opens the task whose notice was tapped, or This Month for a summary. */
export function NoticeTaps(): null {
  useEffect(
    () => onNoticeTap((taskId) => router.navigate(taskId ? `/due/${taskId}` : '/month')),
    [],
  );
  return null;
}
