import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { Sheet } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import { useFarmList } from '../queries';
import type { ListedFarm } from '../reads';
import { FarmRow } from './FarmRow';
import { NoMatch } from './NoFarms';

type Props = {
  onPick(farm: ListedFarm): void;
  onClose(): void;
  /** Stands over the search field. */
  children?: ReactNode;
};

/** Picking does not close it: its parent does. */
export function FarmPicker({ onPick, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const farms = useFarmList(search);
  return (
    <Sheet tall title={t('clients.choose')} onClose={onClose}>
      {children}
      <SearchField label={t('clients.search')} value={search} onChange={setSearch} />
      <LongList
        data={farms.data}
        renderItem={({ item }) => (
          <View className="pb-2">
            <FarmRow farm={item} onPress={() => onPick(item)} />
          </View>
        )}
        onEndReached={farms.loadMore}
        ListEmptyComponent={<Loaded query={farms}>{() => <NoMatch />}</Loaded>}
      />
    </Sheet>
  );
}
