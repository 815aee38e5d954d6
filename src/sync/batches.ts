import { ApiError } from '@/api/client';

/** Small enough to get through on a weak signal. */
const BATCH = { items: 1_000, characters: 250_000 };

/** Splits units, in order, into batches of a fair size. A unit is never split. */
export function inBatches<Unit>(units: Unit[], itemsOf: (unit: Unit) => unknown[]): Unit[][] {
  const batches: Unit[][] = [];
  let items = Infinity;
  let characters = 0;
  for (const unit of units) {
    const own = itemsOf(unit);
    const size = JSON.stringify(own).length;
    if (items + own.length > BATCH.items || characters + size > BATCH.characters) {
      batches.push([]);
      items = characters = 0;
    }
    batches[batches.length - 1]?.push(unit);
    items += own.length;
    characters += size;
  }
  return batches;
}

/** A batch that is refused whole, by the server or a proxy, is sent again in halves. */
export async function sendOrHalve<Unit>(
  batch: Unit[],
  send: (batch: Unit[]) => Promise<void>,
  refuse: (unit: Unit, error: ApiError) => Promise<void>,
): Promise<void> {
  try {
    await send(batch);
  } catch (error) {
    if (!(error instanceof ApiError) || ![400, 413].includes(error.status)) throw error;
    if (batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      await sendOrHalve(batch.slice(0, half), send, refuse);
      return sendOrHalve(batch.slice(half), send, refuse);
    }
    // A 400 from something that is not our server says nothing about the unit.
    if (error.kind === 'unreachable' && error.status === 400) throw error;
    for (const unit of batch) await refuse(unit, error);
  }
}
