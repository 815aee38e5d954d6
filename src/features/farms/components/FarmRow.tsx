import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormat } from '@/locales/format';
import type { ListedFarm } from '../reads';

export function FarmRow({ farm, onPress }: { farm: ListedFarm; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const size = farm.hectares !== null && t('farm.ha', { amount: format.number(farm.hectares) });
  const details = [farm.clientName, farm.crop, size].filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile name="leaf" tone="good" />
        <View className="flex-1">
          <Text variant="strong">{farm.name}</Text>
          {!!details && (
            <Text variant="detail" ink="quiet">
              {details}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" ink="quiet" />
      </View>
    </Card>
  );
}
