import { plusDays, type Day } from '@/core/days';
import type { Farm, Visit } from '@/core/records/entities';
import type { Database } from '@/db/schema';
import { clientName } from '@/features/farms/reads';
import { placeNameOf } from '@/features/places/reads';

/** A visit as the route lists it. */
export type RouteStop = Pick<Visit, 'id' | 'farmId' | 'scheduledFor' | 'status' | 'rescheduledTo'> &
  Pick<Farm, 'lat' | 'lng'> & { farmName: string; placeName: string | null; clientName: string };

export const readWeek = (db: Database, monday: Day): Promise<RouteStop[]> =>
  db
    .selectFrom('visit')
    .innerJoin('farm', 'farm.id', 'visit.farmId')
    .leftJoin('user', 'user.id', 'farm.ownerId')
    .select(['visit.id', 'farmId', 'scheduledFor', 'status', 'rescheduledTo'])
    .select(['farm.name as farmName', 'lat', 'lng', clientName])
    .select(placeNameOf('visit').as('placeName'))
    .where('scheduledFor', '>=', monday)
    .where('scheduledFor', '<=', plusDays(monday, 6))
    .where('visit.deletedAt', 'is', null)
    .where('farm.deletedAt', 'is', null)
    .orderBy('scheduledFor')
    .orderBy('farm.searchText')
    .orderBy('visit.id')
    .execute();

/** Past days go last and a day's finished visits after its scheduled ones: the next stop is on top. */
export function fromTodayOn(stops: RouteStop[], today: Day): RouteStop[] {
  const rank = ({ scheduledFor, status }: RouteStop): string =>
    `${Number(scheduledFor < today)}${scheduledFor}${Number(status !== 'scheduled')}`;
  return [...stops].sort((a, b) => Number(rank(a) > rank(b)) - Number(rank(a) < rank(b)));
}
