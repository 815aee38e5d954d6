import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaskForm } from '@/features/tasks/components/TaskForm';
import { useTask } from '@/features/tasks/queries';

export default function NewTask(): ReactElement | null {
  const { like = '' } = useLocalSearchParams<{ like?: string }>();
  const { data, isPending } = useTask(like);
  return like && isPending ? null : <TaskForm like={data} />;
}
