import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuItem } from '@/components/Menu';
import { Screen } from '@/components/Screen';
import { useOwnFarms } from '@/features/contact/queries';
import { useChosenFarm } from '@/features/myFarm/chosenFarm';
import { FarmHub } from '@/features/myFarm/components/FarmHub';
import { FarmSwitch } from '@/features/myFarm/components/FarmSwitch';

export default function MyFarm(): ReactElement {
  const { t } = useTranslation();
  const farms = useOwnFarms().data ?? [];
  const { farmId } = useChosenFarm();
  const chosen = farms.find((farm) => farm.farmId === farmId) ?? farms[0];
  return (
    // Join Farm is at the foot. The key brings the screen back to the top, where the new farm is.
    <Screen key={farms.length} root title={t('tabs.myFarm')} help={t('myFarm.help')}>
      {chosen && <FarmSwitch farms={farms} chosen={chosen} />}
      {chosen && <FarmHub contact={chosen} />}
      <Menu>
        <MenuItem
          icon="add-circle"
          tone="good"
          title={t('myFarm.join')}
          detail={t('myFarm.joinAnother')}
          onPress={() => router.navigate('/join-farm')}
        />
        <MenuItem
          icon="settings"
          title={t('myFarm.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </Menu>
    </Screen>
  );
}
