import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/TextField';
import { FarmRow } from '@/features/farms/components/FarmRow';
import { NoFarms } from '@/features/farms/components/NoFarms';
import { useFarmList, useHasFarms } from '@/features/farms/queries';
import type { ListedFarm } from '@/features/farms/reads';
import { useGatedOpen } from '@/features/saving/useGatedOpen';

const renderFarm = (farm: ListedFarm): ReactElement => (
  <FarmRow farm={farm} onPress={() => router.push(`/farm/${farm.id}`)} />
);

export default function Clients(): ReactElement {
  const { t } = useTranslation();
  const open = useGatedOpen();
  const hasFarms = useHasFarms() ?? true;
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      root
      title={t('tabs.clients')}
      help={t('clients.help')}
      query={useFarmList(search)}
      renderItem={renderFarm}
      header={
        hasFarms && <SearchField label={t('clients.search')} value={search} onChange={setSearch} />
      }
      empty={<NoFarms search={search} />}
      add={hasFarms ? { label: t('clients.addFarm'), onPress: () => open('/farm/new') } : undefined}
    />
  );
}
