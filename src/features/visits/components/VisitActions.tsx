import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { reviewHref, useOpenDictation } from '@/features/dictation/useOpenDictation';
import { ShareVisitButton } from '@/features/history/components/ShareVisitButton';
import { useGate } from '@/features/saving/useGate';
import { useGatedOpen } from '@/features/saving/useGatedOpen';
import { useWrite } from '@/features/saving/useWrite';
import { cancelVisit, reinstateVisit, successorId } from '../actions';
import { useVisit } from '../queries';
import type { ShownVisit } from '../reads';
import { RescheduleSheet } from './RescheduleSheet';

function OpenSuccessor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return useVisit(id).data === null ? (
    <Text ink="quiet">{t('route.newVisitGone')}</Text>
  ) : (
    <Button label={t('route.openNewVisit')} onPress={() => router.replace(`/visit/${id}`)} />
  );
}

/** The buttons that a visit's status calls for. */
export function VisitActions({ visit }: { visit: ShownVisit }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const mayWrite = useGate();
  const open = useGatedOpen();
  const dictate = useOpenDictation();
  const [rescheduling, setRescheduling] = useState(false);
  const { id, farmId, status, structuring } = visit;

  const review = (): void => open(reviewHref({ id, farmId }));
  const reinstate = (): Promise<void> => write((action) => reinstateVisit(action, id));
  const cancel = (): Promise<void> =>
    write(
      (action) => cancelVisit(action, id),
      () => showToast({ text: t('route.cancelled'), undo: reinstate }),
    );

  switch (status) {
    case 'scheduled':
      return (
        <>
          {structuring ? (
            <ButtonRow>
              <Button
                grow
                variant="outline"
                icon="mic"
                label={t('route.dictateMore')}
                onPress={() => dictate(id)}
              />
              <Button grow icon="reader-outline" label={t('route.review')} onPress={review} />
            </ButtonRow>
          ) : (
            <Button icon="mic" label={t('route.dictate')} onPress={() => dictate(id)} />
          )}
          <ButtonRow>
            <Button
              grow
              variant="outline"
              label={t('route.reschedule')}
              onPress={() => setRescheduling(mayWrite())}
            />
            <Button grow variant="outline" label={t('route.cancel')} onPress={cancel} />
          </ButtonRow>
          {rescheduling && <RescheduleSheet visit={visit} onClose={() => setRescheduling(false)} />}
        </>
      );
    case 'done':
      return (
        <>
          <ShareVisitButton visitId={id} />
          <Button
            variant="outline"
            icon="create-outline"
            label={t('route.correct')}
            onPress={review}
          />
        </>
      );
    case 'rescheduled':
      return <OpenSuccessor id={successorId(id)} />;
    case 'cancelled':
      return <Button variant="outline" label={t('route.reinstate')} onPress={reinstate} />;
  }
}
