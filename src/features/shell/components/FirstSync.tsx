import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/auth/session';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Holds the screens back until every record is here, so that none can claim "no farms". */
export function FirstSync({ children }: { children: ReactNode }): ReactNode {
  return useSyncStatus('firstSyncDone') ? children : <Progress />;
}

function Progress(): ReactElement {
  const { t } = useTranslation();
  const count = useSyncStatus('received');
  const online = useSyncStatus('connection') === 'online';
  return (
    <Screen root title={t('common.appName')} help={t('shell.firstSyncOffline')}>
      <Blank
        icon="cloud-download-outline"
        title={t('shell.firstSync')}
        text={online ? t('shell.firstSyncCount', { count }) : t('shell.firstSyncOffline')}
      >
        {online ? (
          <Spinner />
        ) : (
          <Button variant="outline" label={t('auth.signOut')} onPress={signOut} />
        )}
      </Blank>
    </Screen>
  );
}
