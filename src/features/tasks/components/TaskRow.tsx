import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Day } from '@/core/days';
import { capitalize } from '@/core/text';
import { useFormat } from '@/locales/format';
import type { ListedTask } from '../reads';
import { repeatLabel } from '../repeats';
import { shownStatus, TaskStatusPill } from './TaskStatusPill';

type Props = {
  task: ListedTask;
  today: Day;
  /** False in a list whose filter already says "To do". */
  marksOpen?: boolean;
};

export function TaskRow({ task, today, marksOpen = true }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const due = format.nearDay(task.dueDate, today);
  const standing = shownStatus(task, today);
  return (
    <Card onPress={() => router.push(`/task/${task.id}`)}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {capitalize(task.title)}
          </Text>
          <Text variant="detail" ink="quiet">
            {task.recurrence === 'none' ? due : `${due} · ${repeatLabel(task.recurrence, t)}`}
          </Text>
        </View>
        {(marksOpen || standing !== 'open') && <TaskStatusPill status={standing} />}
      </View>
      {!!task.reason && (
        <Text variant="detail" numberOfLines={3} className="rounded-field bg-quiet-tint px-3 py-2">
          {task.reason}
        </Text>
      )}
    </Card>
  );
}
