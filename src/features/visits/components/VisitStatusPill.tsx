import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillLook } from '@/components/Pill';
import type { Visit } from '@/core/records/entities';

export const VISIT_LOOKS: Record<Visit['status'], PillLook> = {
  scheduled: { tone: 'info', icon: 'calendar' },
  done: { tone: 'good', icon: 'checkmark-circle' },
  rescheduled: { tone: 'warn', icon: 'arrow-redo' },
  cancelled: { tone: 'quiet', icon: 'close-circle' },
};

export function VisitStatusPill({ status }: Pick<Visit, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill {...VISIT_LOOKS[status]} label={t(`route.status.${status}`)} />;
}
