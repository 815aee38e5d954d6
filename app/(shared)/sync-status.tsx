import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { FailedUploadCard } from '@/features/outbox/components/FailedUploadCard';
import { RefusedCard } from '@/features/outbox/components/RefusedCard';
import { SyncSummary } from '@/features/outbox/components/SyncSummary';
import { useOutbox } from '@/features/outbox/queries';

export default function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('outbox.title')} help={t('outbox.help')}>
      <Loaded query={useOutbox()}>
        {(outbox) => (
          <>
            <SyncSummary outbox={outbox} />
            {outbox.refused.map((item) => (
              <RefusedCard key={item.actionId} item={item} />
            ))}
            {outbox.uploads.map((upload) => (
              <FailedUploadCard key={upload.id} upload={upload} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
