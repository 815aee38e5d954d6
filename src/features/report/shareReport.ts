import type { Session } from '@/auth/store';
import type { Day } from '@/core/days';
import { paperIn } from '@/core/documents';
import { shareDocx, sharePdf } from '@/device/documents';
import { phoneRegion } from '@/device/region';
import { readProfile } from '@/features/settings/reads';
import type { Format } from '@/locales/format';
import { reportHtml } from './html';
import { loadWord } from './loadWord';
import { composeReport } from './model';
import { readReportedWeek } from './reads';

export const FILE_KINDS = ['pdf', 'docx'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export async function shareReport(
  { account, logbook }: Session,
  monday: Day,
  kind: FileKind,
  format: Format,
): Promise<void> {
  const [visits, me] = await Promise.all([
    readReportedWeek(logbook.db, monday),
    readProfile(logbook.db, account),
  ]);
  const report = composeReport({ monday, author: me.name, visits }, format);
  const paper = paperIn(phoneRegion());
  if (kind === 'pdf') return sharePdf(report.fileName, reportHtml(report, paper), paper);
  const { reportDocx } = await loadWord();
  return shareDocx(report.fileName, await reportDocx(report, paper));
}
