import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { TaskDetail } from '@/features/tasks/components/TaskDetail';
import { useTask } from '@/features/tasks/queries';

export default function Task(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen query={useTask(id)} title={t('tasks.task')} help={t('tasks.taskHelp')}>
      {(task) => <TaskDetail task={task} />}
    </RecordScreen>
  );
}
