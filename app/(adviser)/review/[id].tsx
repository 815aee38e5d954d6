import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithNotes } from '@/features/dictation/components/WithNotes';
import { ReviewScreen } from '@/features/review/components/ReviewScreen';

export default function Review(): ReactElement {
  const { t } = useTranslation();
  return <WithNotes title={t('review.title')} help={t('review.help')} screen={ReviewScreen} />;
}
