import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillLook } from '@/components/Pill';
import type { Task } from '@/core/records/entities';

/** An open task whose day has passed may be shown as overdue. */
type Standing = Task['status'] | 'overdue';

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
