import { router, type Href } from 'expo-router';
import { useSession } from '@/auth/store';
import { toDay, type Day } from '@/core/days';
import { useGate } from '@/features/saving/useGate';
import { visitIdAt } from './reads';

/** Until it has words, nothing on the phone names an unplanned visit's farm, or a chosen day. */
type Whereabouts = { id: string; farmId: string; day?: Day };

const addressOf = ({ id, farmId, day }: Whereabouts): string =>
  `${id}?farmId=${farmId}${day ? `&day=${day}` : ''}`;

export const dictateHref = (visit: Whereabouts, start = false): Href =>
  `/dictate/${addressOf(visit)}${start ? '&start=1' : ''}`;

export const reviewHref = (visit: Whereabouts, typing = false): Href =>
  `/review/${addressOf(visit)}${typing ? '&typing=1' : ''}`;

/** Opens Dictate for a visit, or with none, the choice of a visit or a farm. */
export function useOpenDictation(): (visitId?: string) => void {
  const mayWrite = useGate();
  return (visitId) => {
    if (mayWrite()) router.navigate(visitId ? `/dictate/${visitId}` : '/dictate');
  };
}

/** The id of today's visit to a farm, or a new id for the visit that dictating will make. */
export function useVisitIdAt(): (farmId: string) => Promise<string> {
  const { logbook } = useSession();
  return async (farmId) =>
    (await visitIdAt(logbook.db, farmId, toDay(new Date()))) ?? logbook.newId();
}

/** Opens Dictate for today's visit to a farm, planned or not. */
export function useDictateAtFarm(): (farmId: string) => Promise<void> {
  const mayWrite = useGate();
  const idAt = useVisitIdAt();
  return async (farmId) => {
    if (mayWrite()) router.navigate(dictateHref({ id: await idAt(farmId), farmId }));
  };
}
