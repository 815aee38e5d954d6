import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRole } from '@/auth/store';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { SearchField } from '@/components/TextField';
import { firstOfMonth } from '@/core/days';
import { useContact } from '@/features/contact/queries';
import { OtherFarms } from '@/features/history/components/OtherFarms';
import { VisitCard } from '@/features/history/components/VisitCard';
import { useNextVisit, useVisitHistory } from '@/features/history/queries';
import type { PastVisit } from '@/features/history/reads';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/locales/format';

const renderVisit = (visit: PastVisit): ReactElement => <VisitCard visit={visit} />;

export default function Visits(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOwner = useRole() === 'owner';
  const { id: farmId } = useLocalSearchParams<{ id: string }>();
  const [typed, setSearch] = useState<string>();
  const search = typed ?? '';
  const visits = useVisitHistory({ farmId }, search);
  const next = useNextVisit(farmId);
  const farmName = useContact(farmId).data?.farmName;
  return (
    <ListScreen
      title={t('visits.title')}
      help={t('visits.help')}
      query={visits}
      header={
        <>
          <Text variant="strong" ink="quiet">
            {farmName}
          </Text>
          {next && (
            <Callout
              tone="info"
              icon="calendar"
              text={t('visits.next', { day: format.nearDay(next, today) })}
            />
          )}
          {(typed !== undefined || !!visits.data?.length) && (
            <SearchField label={t('visits.search')} value={search} onChange={setSearch} />
          )}
        </>
      }
      groupOf={({ scheduledFor }) => ({
        id: firstOfMonth(scheduledFor),
        title: format.day(scheduledFor, 'month'),
      })}
      renderItem={renderVisit}
      empty={
        search.trim() ? (
          <Blank
            icon="search"
            title={t('visits.noMatch', { search: search.trim() })}
            text={t('visits.noMatchHint')}
          >
            {isOwner && <OtherFarms farmId={farmId} />}
            <Button variant="outline" label={t('visits.showAll')} onPress={() => setSearch('')} />
          </Blank>
        ) : (
          <Blank
            icon="clipboard-outline"
            title={t('visits.empty')}
            text={t(isOwner ? 'visits.emptyHint' : 'visits.emptyAdviserHint')}
          />
        )
      }
    />
  );
}
