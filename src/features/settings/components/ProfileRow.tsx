import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuItem } from '@/components/Menu';
import { phoneText } from '@/features/contact/links';
import { useProfile } from '../queries';

export function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const { name, phone } = useProfile();
  return (
    <MenuItem
      icon="person"
      tone="brand"
      title={name}
      detail={phone ? phoneText(phone) : t('settings.noPhone')}
      onPress={() => router.navigate('/profile')}
    />
  );
}
