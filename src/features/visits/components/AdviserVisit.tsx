import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/RecordScreen';
import { Screen } from '@/components/Screen';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { VisitStatusPill } from './VisitStatusPill';

export function AdviserVisit({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const frame = { title: t('route.visit'), help: t('route.visitHelp') };
  const visit = useLocalQuery({
    key: ['adviserVisit', id],
    tables: ['visit'],
    read: async (db) =>
      (await db.selectFrom('visit').select('status').where('id', '=', id).executeTakeFirst()) ??
      null,
  });
  return (
    <RecordScreen query={visit} {...frame}>
      {({ status }) => (
        <Screen {...frame}>
          <VisitStatusPill status={status} />
        </Screen>
      )}
    </RecordScreen>
  );
}
