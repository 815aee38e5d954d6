import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DictateScreen } from '@/features/dictation/components/DictateScreen';
import { WithNotes } from '@/features/dictation/components/WithNotes';

export default function Dictate(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithNotes title={t('dictate.title')} help={t('dictate.help')}>
      {(loaded) => <DictateScreen {...loaded} />}
    </WithNotes>
  );
}
