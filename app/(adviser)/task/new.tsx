import type { ReactElement } from 'react';
import { TaskForm } from '@/features/tasks/components/TaskForm';

export default function NewTask(): ReactElement {
  return <TaskForm />;
}
