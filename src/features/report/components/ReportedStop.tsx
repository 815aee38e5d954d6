import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { siteText } from '@/features/places/labels';
import type { RouteStop } from '@/features/route/reads';
import { VisitStatusPill } from '@/features/visits/components/VisitStatusPill';
import { useFormat } from '@/locales/format';

/** One line of what the report will hold. */
export function ReportedStop({ stop }: { stop: RouteStop }): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="strong">{siteText(stop)}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <VisitStatusPill status={stop.status} />
          <Text variant="detail" ink="quiet">
            {format.day(stop.scheduledFor, 'weekday')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
