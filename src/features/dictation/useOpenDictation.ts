import { router, type Href } from 'expo-router';
import { useSession } from '@/auth/store';
import { toDay } from '@/core/days';
import { useGate } from '@/features/saving/useGate';
import { visitIdAt } from './reads';

/** The farm travels along, since an unplanned visit has no record to name it yet. */
export const dictateHref = (id: string, farmId: string, start = false): Href =>
  `/dictate/${id}?farmId=${farmId}${start ? '&start=1' : ''}`;

export const reviewHref = (id: string, farmId: string, typing = false): Href =>
  `/review/${id}?farmId=${farmId}${typing ? '&typing=1' : ''}`;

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
    if (mayWrite()) router.navigate(dictateHref(await idAt(farmId), farmId));
  };
}
