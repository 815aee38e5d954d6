import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreens } from '@/components/TabScreens';
import { FirstSync } from '@/features/shell/components/FirstSync';

export default function AdviserTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstSync>
      <TabScreens
        tabs={[
          { name: 'route', label: t('tabs.route'), icon: 'map' },
          { name: 'clients', label: t('tabs.clients'), icon: 'people' },
          { name: 'tasks', label: t('tabs.tasks'), icon: 'checkbox' },
          { name: 'more', label: t('tabs.more'), icon: 'grid' },
        ]}
      />
    </FirstSync>
  );
}
