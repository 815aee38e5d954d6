import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/Heading';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import { TodaysVisits } from '@/features/dictation/components/TodaysVisits';
import { useSpeechSetup } from '@/features/dictation/queries';
import { dictateHref, useVisitIdAt } from '@/features/dictation/useOpenDictation';
import { FarmRow } from '@/features/farms/components/FarmRow';
import { NoFarms } from '@/features/farms/components/NoFarms';
import { useFarmList } from '@/features/farms/queries';

const record = (visitId: string, farmId: string): void =>
  router.replace(dictateHref({ id: visitId, farmId }, true));

export default function ChooseVisitScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const farms = useFarmList(search);
  const idAt = useVisitIdAt();
  // Asked now, so that recording starts the moment a farm is chosen.
  useSpeechSetup();
  return (
    <ListScreen
      title={t('dictate.title')}
      help={t('dictate.choose.help')}
      query={farms}
      header={
        (!!search || !!farms.data?.length) && (
          <>
            <Text ink="quiet">{t('dictate.choose.hint')}</Text>
            {!search && <TodaysVisits onPick={record} />}
            <Heading>{t('dictate.choose.farms')}</Heading>
            <SearchField label={t('clients.search')} value={search} onChange={setSearch} />
          </>
        )
      }
      renderItem={(farm) => (
        <FarmRow farm={farm} onPress={async () => record(await idAt(farm.id), farm.id)} />
      )}
      empty={<NoFarms search={search} />}
    />
  );
}
