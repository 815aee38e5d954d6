import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithNotes } from '@/features/dictation/components/WithNotes';
import { ReviewScreen } from '@/features/review/components/ReviewScreen';
import { useReviewed } from '@/features/review/queries';

export default function Review(): ReactElement {
  const { t } = useTranslation();
  // Begun here, the rows are read beside the visit and not after it.
  useReviewed(useLocalSearchParams<{ id: string }>().id);
  return <WithNotes title={t('review.title')} help={t('review.help')} screen={ReviewScreen} />;
}
