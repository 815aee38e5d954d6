import type { ReactElement } from 'react';
import { PinMap } from '@/features/map/components/PinMap';
import type { Pin } from '@/features/map/geometry';
import { VISIT_LOOKS } from '@/features/visits/components/VisitStatusPill';
import type { RouteStop } from '../reads';

/** A farm with several visits takes the colour of the first of these that it has. */
const PINNED = ['scheduled', 'done', 'rescheduled'] as const;

export function WeekMap({ stops }: { stops: readonly RouteStop[] }): ReactElement {
  const pins = new Map<string, Pin>();
  for (const shown of PINNED) {
    for (const { farmId: id, farmName: title, lat, lng, status } of stops) {
      if (status !== shown || lat === null || lng === null || pins.has(id)) continue;
      pins.set(id, { id, title, lat, lng, tone: VISIT_LOOKS[status].tone });
    }
  }
  return <PinMap height={184} pins={[...pins.values()]} />;
}
