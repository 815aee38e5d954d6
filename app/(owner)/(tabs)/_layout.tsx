import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreens } from '@/components/TabScreens';
import { NeedsFarm } from '@/features/myFarm/components/NeedsFarm';
import { FirstSync } from '@/features/shell/components/FirstSync';

export default function OwnerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstSync>
      <NeedsFarm>
        <TabScreens
          tabs={[
            { name: 'month', label: t('tabs.month'), icon: 'calendar' },
            { name: 'to-buy', label: t('tabs.toBuy'), icon: 'cart' },
            { name: 'my-farm', label: t('tabs.myFarm'), icon: 'leaf' },
          ]}
        />
      </NeedsFarm>
    </FirstSync>
  );
}
