import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useScale } from '@/theme/scale';
import { COLORS } from '@/theme/tokens';

function SignInNeeded(): ReactElement | null {
  const { t } = useTranslation();
  if (usePathname() === '/sign-in-again') return null;
  return (
    <View role="banner" className="bg-warn-tint p-2">
      <Button
        variant="outline"
        icon="key-outline"
        label={t('shell.signInNeeded')}
        onPress={() => router.navigate('/sign-in-again')}
      />
    </View>
  );
}

export function ConnectionStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { large } = useScale();
  const connection = useSyncStatus('connection');

  if (connection === 'online') return null;
  if (connection === 'signInNeeded') return <SignInNeeded />;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-warn-tint px-3 py-1"
    >
      <Icon name="cloud-offline-outline" color={COLORS.warn.deep} size={large ? 22 : 16} />
      <Text variant="detail" style={{ color: COLORS.warn.deep }}>
        {t(large ? 'shell.offlineShort' : 'shell.offline')}
      </Text>
    </View>
  );
}
