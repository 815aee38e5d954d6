import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareTextButton } from '@/features/sharing/components/ShareTextButton';
import { useFormat } from '@/locales/format';
import { useVisitReport } from '../queries';
import { reportText } from '../reportText';

/** Plain text needs no app to read it, so it also serves a client with no account. */
export function ShareVisitButton({ visitId }: { visitId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useVisitReport(visitId).data;
  if (!report) return null;
  return <ShareTextButton text={reportText(report, t, format)} label={t('visits.share')} />;
}
