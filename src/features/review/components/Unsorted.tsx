import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import type { Visit } from '@/core/records/entities';
import { Transcript } from '@/features/dictation/components/Transcript';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** The words that have not been sorted yet, and why. */
export function Unsorted({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const online = useSyncStatus('connection') === 'online';
  const reason = visit.structuring === 'failed' ? 'failed' : online ? 'underWay' : 'noSignal';
  return (
    <>
      <Callout tone="info" icon="time-outline" text={t(`review.unsorted.${reason}`)} />
      <Transcript
        words={visit.transcript.slice(visit.draft?.sortedLength)}
        language={visit.language}
      />
    </>
  );
}
