import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useProfile } from '../queries';

/** Nothing once the account has a number. */
export function AskForPhone(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useSession().account;
  if (useProfile().phone) return null;
  return (
    <Callout tone="info" icon="call" text={t(`settings.askForPhone.${role}`)}>
      <Button
        variant="outline"
        label={t('settings.addPhone')}
        onPress={() => router.navigate('/profile')}
      />
    </Callout>
  );
}
