import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/auth/session';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showFailure } from '@/features/saving/failureText';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { hasUnsentWork, QUEUE_TABLES } from '@/sync/queue';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().account;
  const unsent = useLocalQuery({ key: ['unsentWork'], tables: QUEUE_TABLES, read: hasUnsentWork });
  return (
    <ConfirmSheet
      title={t('account.signOutQuestion')}
      text={
        unsent.data === false ? t('account.signOutText') : t('account.signOutUnsent', { email })
      }
      verb={t('account.signOutVerb')}
      onConfirm={() => signOut().catch(showFailure)}
    >
      {(ask) => (
        <Button variant="outline" icon="log-out-outline" label={t('auth.signOut')} onPress={ask} />
      )}
    </ConfirmSheet>
  );
}
