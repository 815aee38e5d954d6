import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Menu, MenuItem } from '@/components/Menu';
import { Text } from '@/components/Text';
import { showFailure } from '@/features/saving/failureText';
import { downloadData } from '../calls';

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().account;
  return (
    <>
      <Text variant="detail" ink="quiet">
        {email}
      </Text>
      <Menu>
        <MenuItem
          icon="key"
          title={t('account.changePassword')}
          onPress={() => router.navigate('/change-password')}
        />
        <MenuItem
          icon="download"
          title={t('account.download')}
          onPress={() => downloadData().catch(showFailure)}
        />
        <MenuItem
          icon="trash"
          tone="brand"
          title={t('account.delete')}
          onPress={() => router.navigate('/delete-account')}
        />
      </Menu>
    </>
  );
}
