import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/Labelled';
import { ListScreen } from '@/components/ListScreen';
import { showToast } from '@/components/Toast';
import { mondayOf } from '@/core/days';
import { ReportedStop } from '@/features/report/components/ReportedStop';
import { loadWord } from '@/features/report/loadWord';
import { FILE_KINDS, shareReport, type FileKind } from '@/features/report/shareReport';
import { WeekSelector } from '@/features/route/components/WeekSelector';
import { useWeek } from '@/features/route/queries';
import { useGate } from '@/features/saving/useGate';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

export default function WeeklyReport(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const mayExport = useGate();
  const [monday, setMonday] = useState(mondayOf(useToday()));
  const [kind, setKind] = useState<FileKind>('pdf');
  const week = useWeek(monday);
  const kinds = FILE_KINDS.map((value) => ({ value, label: t(`report.kinds.${value}`) }));

  function choose(chosen: FileKind): void {
    setKind(chosen);
    // Its library loads while the thumb moves to Export, which reports any failure.
    if (chosen === 'docx') loadWord().catch(() => {});
  }

  async function share(): Promise<void> {
    if (!mayExport()) return;
    await shareReport(session, monday, kind, format).catch(() =>
      showToast({ text: t('report.failed'), failure: true }),
    );
  }

  return (
    <ListScreen
      title={t('report.title')}
      help={t('report.help')}
      header={
        <>
          <WeekSelector monday={monday} onChange={setMonday} />
          <Labelled label={t('report.kind')} hint={t('report.holds')}>
            <Chips label={t('report.kind')} choices={kinds} chosen={kind} onPress={choose} />
          </Labelled>
        </>
      }
      query={week}
      groupOf={() => ({ id: monday, title: t('report.visits') })}
      renderItem={(stop) => <ReportedStop stop={stop} />}
      empty={
        <Blank
          icon="document-text-outline"
          title={t('report.empty')}
          text={t('report.emptyHint')}
        />
      }
      actions={
        <Button
          icon="share-outline"
          label={t('report.share')}
          disabled={!week.data?.length}
          onPress={share}
        />
      }
    />
  );
}
