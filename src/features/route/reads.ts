import { plusDays, type Day } from '@/core/days';
import type { Farm, Visit } from '@/core/records/entities';
import type { Database } from '@/db/schema';
import { clientName } from '@/features/farms/reads';

/** A visit as the route lists it. */
export type RouteStop = Pick<Visit, 'id' | 'farmId' | 'scheduledFor' | 'status' | 'rescheduledTo'> &
  Pick<Farm, 'lat' | 'lng'> & { farmName: string; clientName: string };

export const readWeek = (db: Database, monday: Day): Promise<RouteStop[]> =>
  db
    .selectFrom('visit')
    .innerJoin('farm', 'farm.id', 'visit.farmId')
    .leftJoin('user', 'user.id', 'farm.ownerId')
    .select(['visit.id', 'farmId', 'scheduledFor', 'status', 'rescheduledTo'])
    .select(['farm.name as farmName', 'lat', 'lng', clientName])
    .where('scheduledFor', '>=', monday)
    .where('scheduledFor', '<=', plusDays(monday, 6))
    .where('visit.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .orderBy('scheduledFor')
    .orderBy('farm.searchText')
    .orderBy('visit.id')
    .execute();

/** Past days go last, so that today's visits need no scrolling on a Friday. */
export const fromTodayOn = (stops: RouteStop[], today: Day): RouteStop[] => [
  ...stops.filter(({ scheduledFor }) => scheduledFor >= today),
  ...stops.filter(({ scheduledFor }) => scheduledFor < today),
];
