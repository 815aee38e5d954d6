import { plusDays, toDay } from '@/core/days';
import type { NewRecord } from '@/core/records/entities';
import type { Action } from '@/db/action';

export const inDays = (count: number) => plusDays(toDay(new Date()), count);

type Written = Partial<NewRecord<'visit'>> & {
  buy?: [quantity: number, unit: string, product: string][];
  tasks?: Omit<NewRecord<'task'>, 'farmId'>[];
};

/** A confirmed visit with exactly these contents, whatever the sorter would make of them. */
export async function writeVisit(
  action: Action,
  farm: { id: string; adviserId: string },
  { buy = [], tasks = [], ...fields }: Written,
) {
  const { id: farmId, adviserId } = farm;
  const visit = await action.create('visit', {
    farmId,
    adviserId,
    status: 'done',
    scheduledFor: inDays(0),
    ...fields,
  });
  for (const [position, [quantity, unit, product]] of buy.entries()) {
    await action.create('purchaseItem', {
      farmId,
      visitId: visit.id,
      position,
      quantity,
      unit,
      product,
    });
  }
  for (const task of tasks) await action.create('task', { farmId, visitId: visit.id, ...task });
  return visit;
}
