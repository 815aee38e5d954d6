import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Text } from '@/components/Text';
import logo from '../../../../assets/logo.png';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Image aria-hidden source={logo} style={{ width: 64, height: 64 }} />
      <Text ink="quiet">{t('auth.tagline')}</Text>
    </View>
  );
}
