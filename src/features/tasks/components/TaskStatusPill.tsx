import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillLook } from '@/components/Pill';
import type { Day } from '@/core/days';
import type { Task } from '@/core/records/entities';

type Standing = Task['status'] | 'overdue';

export const shownStatus = (task: Pick<Task, 'status' | 'dueDate'>, today: Day): Standing =>
  task.status === 'open' && task.dueDate < today ? 'overdue' : task.status;

const LOOKS: Record<Standing, PillLook> = {
  open: { tone: 'info', icon: 'ellipse-outline' },
  overdue: { tone: 'brand', icon: 'alert-circle' },
  done: { tone: 'good', icon: 'checkmark-circle' },
  could_not: { tone: 'warn', icon: 'close-circle' },
};

export function TaskStatusPill({ status }: { status: Standing }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...LOOKS[status]} label={t(`tasks.status.${status}`)} />;
}
