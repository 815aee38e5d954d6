import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { RouteStop } from '@/features/route/reads';
import { VisitStatusPill } from '@/features/visits/components/VisitStatusPill';
import { useFormat } from '@/locales/format';

/** One line of what the report will hold. */
export function ReportedStop({ stop }: { stop: RouteStop }): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong">{stop.farmName}</Text>
          <Text variant="detail" ink="quiet">
            {format.day(stop.scheduledFor, 'weekday')}
          </Text>
        </View>
        <VisitStatusPill status={stop.status} />
      </View>
    </Card>
  );
}
