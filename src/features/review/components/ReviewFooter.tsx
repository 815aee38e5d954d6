import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { DiscardButton } from '@/features/dictation/components/DiscardButton';
import { Transcript } from '@/features/dictation/components/Transcript';
import { MoveVisitButton } from '@/features/visits/components/MoveVisitButton';
import type { Review } from '../useReview';

export function ReviewFooter({ review, onType }: { review: Review; onType(): void }): ReactElement {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  const { transcript, language } = review.visit;
  return (
    <>
      <ButtonRow>
        <Button
          grow
          variant="outline"
          icon="create-outline"
          label={t('review.typeMore')}
          onPress={onType}
        />
        {!!transcript && (
          <Button
            grow
            variant="outline"
            icon={reading ? 'chevron-up' : 'chevron-down'}
            label={t('review.transcript')}
            onPress={() => setReading(!reading)}
          />
        )}
      </ButtonRow>
      {reading && <Transcript words={transcript} language={language} />}
      {review.edited && <DiscardButton what="review.discard" onDiscard={review.discard} />}
      {review.visit.status === 'scheduled' && <MoveVisitButton visit={review.visit} />}
    </>
  );
}
