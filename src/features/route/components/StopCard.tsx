import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Day } from '@/core/days';
import { siteText } from '@/features/places/labels';
import { VisitStatusPill } from '@/features/visits/components/VisitStatusPill';
import { useFormat } from '@/locales/format';
import type { RouteStop } from '../reads';

type Props = {
  stop: RouteStop;
  today: Day;
  /** Shows the day, where no heading does. */
  dated: boolean;
  onDictate(visitId: string): void;
};

export function StopCard({ stop, today, dated, onDictate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, farmName, clientName, status, scheduledFor, rescheduledTo } = stop;
  const moved = rescheduledTo && t('route.movedTo', { day: format.day(rescheduledTo, 'weekday') });
  const isDue = status === 'scheduled' && scheduledFor === today;
  return (
    <View className="justify-center">
      <Card onPress={() => router.push(`/visit/${id}`)}>
        <View className={`gap-1 ${isDue ? 'pr-12' : ''}`}>
          <View className="flex-row items-baseline gap-2">
            <Text variant="strong" className="flex-1">
              {siteText(stop)}
            </Text>
            {dated && (
              <Text variant="detail" ink="quiet">
                {format.day(scheduledFor, 'weekday')}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <VisitStatusPill status={status} />
            <Text variant="detail" ink="quiet">
              {moved ?? clientName}
            </Text>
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
