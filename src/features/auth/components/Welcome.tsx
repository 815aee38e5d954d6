import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-16 w-16 items-center justify-center rounded-group bg-brand">
        <Icon name="leaf" ink="inverse" size={36} />
      </View>
      <Text ink="quiet">{t('auth.tagline')}</Text>
    </View>
  );
}
