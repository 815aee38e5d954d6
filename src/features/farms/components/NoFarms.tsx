import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { useGatedOpen } from '@/features/saving/useGatedOpen';

/** An empty list of farms: nothing matches the search, or else there is no client yet. */
export function NoFarms({ search = '' }: { search?: string }): ReactElement {
  const { t } = useTranslation();
  const open = useGatedOpen();
  if (search.trim()) return <NoMatch />;
  return (
    <Blank icon="people-outline" title={t('clients.none')} text={t('clients.noneHint')}>
      <Button
        icon="key-outline"
        label={t('clients.myCode')}
        onPress={() => router.push('/my-code')}
      />
      <Button
        variant="outline"
        icon="add"
        label={t('clients.addFarm')}
        onPress={() => open('/farm/new')}
      />
    </Blank>
  );
}

export function NoMatch(): ReactElement {
  const { t } = useTranslation();
  return (
    <Blank icon="search-outline" title={t('clients.noMatch')} text={t('clients.noMatchHint')} />
  );
}
