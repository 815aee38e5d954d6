import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRole } from '@/auth/store';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { capitalize, capitalizeSentences } from '@/core/text';
import { useContact } from '@/features/contact/queries';
import { PurchaseCard } from '@/features/purchases/components/PurchaseCard';
import { countOld, lineOf } from '@/features/purchases/shoppingList';
import { useToday } from '@/hooks/useToday';
import { useVisitReport } from '../queries';
import type { Report } from '../reads';
import { TaskOutcomes } from './TaskOutcomes';

/** A confirmed visit's diagnosis, recommendations, purchases and tasks, for either role. */
export function VisitReport({ visitId }: { visitId: string }): ReactElement {
  return (
    <Loaded query={useVisitReport(visitId)}>{(report) => <Sections report={report} />}</Loaded>
  );
}

function Sections({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isOwner = useRole() === 'owner';
  const contact = useContact(report.farmId).data;
  const { diagnosis, recommendations, purchases, tasks } = report;
  const lines = purchases.map((item) => lineOf([item], today));

  if (!diagnosis && recommendations.length + lines.length + tasks.length === 0) {
    return <Text ink="quiet">{t('visits.nothingWritten')}</Text>;
  }
  return (
    <>
      {!!diagnosis && (
        <>
          <Heading>{t('visits.diagnosis')}</Heading>
          <Card>
            <Text selectable>{capitalizeSentences(diagnosis)}</Text>
          </Card>
        </>
      )}
      {recommendations.length > 0 && (
        <>
          <Heading>{t('visits.recommendations')}</Heading>
          <Card>
            {recommendations.map((advice, index) => (
              <View key={index} className={index ? 'border-t border-line pt-3' : ''}>
                <Text selectable>{capitalize(advice)}</Text>
              </View>
            ))}
          </Card>
        </>
      )}
      {lines.length > 0 && <Heading>{t('visits.purchases')}</Heading>}
      {isOwner && countOld(lines) > 0 && <Callout tone="warn" text={t('buying.oldHint')} />}
      {lines.map((line) => (
        <PurchaseCard key={line.id} line={line} farms={contact ? [contact] : []} />
      ))}
      {tasks.length > 0 && <Heading>{t('visits.tasks')}</Heading>}
      {tasks.map((repeats) => (
        <TaskOutcomes key={repeats[0].id} repeats={repeats} />
      ))}
    </>
  );
}
