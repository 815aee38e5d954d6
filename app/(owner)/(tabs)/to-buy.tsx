import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen root title={t('tabs.toBuy')} help="">
      {null}
    </Screen>
  );
}
