import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { TaskForm } from '@/features/tasks/components/TaskForm';
import { useTask } from '@/features/tasks/queries';

export default function EditTask(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen query={useTask(id)} title={t('tasks.edit')} help={t('tasks.formHelp')}>
      {(task) => <TaskForm task={task} />}
    </RecordScreen>
  );
}
