import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithNotes } from '@/features/dictation/components/WithNotes';
import { ReviewScreen } from '@/features/review/components/ReviewScreen';
import { useReview } from '@/features/review/useReview';

export default function Review(): ReactElement {
  const { t } = useTranslation();
  const review = useReview(useLocalSearchParams<{ id: string }>().id);
  return (
    <WithNotes title={t('review.title')} help={t('review.help')}>
      {(loaded) => <ReviewScreen {...loaded} review={review} />}
    </WithNotes>
  );
}
