import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Heading } from '@/components/Heading';
import { Pill } from '@/components/Pill';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { shorten } from '@/core/text';
import { CallAdviser } from '@/features/contact/components/CallAdviser';
import { ContactCard } from '@/features/contact/components/ContactCard';
import { WriteToAdviser } from '@/features/contact/components/WriteToAdviser';
import { useContact } from '@/features/contact/queries';
import { ShareTextButton } from '@/features/sharing/components/ShareTextButton';
import { ReadAloudButton } from '@/features/voice/components/ReadAloudButton';
import { useFormat } from '@/locales/format';
import { useVisitReport } from '../queries';
import type { Report } from '../reads';
import { reportText } from '../reportText';
import { VisitReport } from './VisitReport';

const REMINDER_LENGTH = 50;

export function OwnerVisit({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const help = t('visits.visitHelp');
  return (
    <RecordScreen query={useVisitReport(id)} title={t('visits.visit')} help={help}>
      {(report) => (
        <Screen
          title={t('buying.fromVisit', { day: format.day(report.scheduledFor, 'spelled') })}
          help={help}
          tools={<CallAdviser farmId={report.farmId} />}
        >
          <Body report={report} />
        </Screen>
      )}
    </RecordScreen>
  );
}

function Body({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, farmId, site, scheduledFor, status, diagnosis, correctedAt } = report;
  const contact = useContact(farmId).data;
  const text = reportText(report, t, format);

  function question(): string {
    const day = format.day(scheduledFor, 'spelled');
    const matter = shorten(diagnosis, REMINDER_LENGTH).replace('…', '...');
    return matter ? t('visits.questionAbout', { day, matter }) : t('visits.question', { day });
  }

  return (
    <>
      <View className="gap-2">
        <Text variant="strong" ink="quiet">
          {site}
        </Text>
        {correctedAt && (
          <Pill
            tone="info"
            icon="pencil"
            label={t('visits.correctedOn', { moment: format.moment(correctedAt) })}
          />
        )}
      </View>
      {status === 'done' ? (
        <>
          <ButtonRow>
            <ShareTextButton grow text={text} label={t('buying.share')} />
            <ReadAloudButton worded text={text} label={t('buying.readAloud')} />
          </ButtonRow>
          <VisitReport visitId={id} />
        </>
      ) : (
        <Callout tone="info" icon="calendar" text={t(`visits.${status}`)} />
      )}
      <Heading>{t('visits.questions')}</Heading>
      <WriteToAdviser
        icon="chatbubble"
        farms={contact ? [contact] : []}
        matter={question}
        label={t('visits.ask')}
      />
      <ContactCard farmId={farmId} />
    </>
  );
}
