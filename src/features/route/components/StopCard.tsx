import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Day } from '@/core/days';
import { VisitStatusPill } from '@/features/visits/components/VisitStatusPill';
import { useFormat } from '@/locales/format';
import type { RouteStop } from '../reads';

type Props = { stop: RouteStop; today: Day; onDictate(visitId: string): void };

export function StopCard({ stop, today, onDictate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, farmName, clientName, status, scheduledFor, rescheduledTo } = stop;
  const moved = rescheduledTo && t('route.movedTo', { day: format.day(rescheduledTo, 'weekday') });
  const detail = moved ?? clientName;
  const isDue = status === 'scheduled' && scheduledFor === today;
  return (
    <View className="justify-center">
      <Card onPress={() => router.push(`/visit/${id}`)}>
        <View className={`flex-row items-center gap-2 ${isDue ? 'pr-12' : ''}`}>
          <View className="flex-1">
            <Text variant="strong">{farmName}</Text>
            {!!detail && (
              <Text variant="detail" ink="quiet">
                {detail}
              </Text>
            )}
          </View>
          <View>
            <VisitStatusPill status={status} />
          </View>
        </View>
      </Card>
      {/* It lies over the card, because one button cannot hold another. */}
      {isDue && (
        <View className="absolute right-2 rounded-full bg-brand-tint">
          <IconButton
            icon="mic"
            ink="brand"
            label={t('route.dictateAt', { farm: farmName })}
            onPress={() => onDictate(id)}
          />
        </View>
      )}
    </View>
  );
}
