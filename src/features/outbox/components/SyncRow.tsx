import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItem } from '@/components/Menu';
import { useOutbox } from '../queries';
import { standingOf } from '../standing';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { data } = useOutbox();
  const standing = data && standingOf(data, t);
  return (
    <MenuItem
      icon={standing?.icon ?? 'cloud'}
      tone={standing?.tone}
      title={t('outbox.title')}
      detail={standing?.text}
      onPress={() => router.navigate('/sync-status')}
    />
  );
}
