import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { syncNow } from '@/auth/session';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Pill } from '@/components/Pill';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useFormat } from '@/locales/format';
import type { Outbox } from '../reads';
import { standingOf } from '../standing';

export function SyncSummary({ outbox }: { outbox: Outbox }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useSyncStatus('lastSyncedAt');
  const { text, ...look } = standingOf(outbox, t);
  return (
    <Card>
      <Pill {...look} label={text} />
      <Fact
        icon="time-outline"
        label={t('outbox.lastSynced')}
        text={syncedAt ? format.moment(syncedAt) : t('outbox.never')}
      />
      <Button variant="outline" icon="sync" label={t('outbox.syncNow')} onPress={syncNow} />
    </Card>
  );
}
