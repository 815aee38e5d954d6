import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import type { Day } from '@/core/days';
import { useVisitsOn } from '@/features/dictation/queries';

/** Only a warning, since two plots can each have a visit on one day. */
export function AlreadyPlanned({ farmId, day }: { farmId: string; day: Day }): ReactElement | null {
  const { t } = useTranslation();
  const taken = useVisitsOn(day).some((visit) => visit.farmId === farmId);
  return taken ? <Callout tone="warn" text={t('route.alreadyPlanned')} /> : null;
}
