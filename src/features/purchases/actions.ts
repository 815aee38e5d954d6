import type { Action } from '@/db/action';

/** One line of the shopping list can stand for several purchases. */
export async function setBought(
  action: Action,
  ids: readonly string[],
  bought: boolean,
): Promise<void> {
  await action.preload('purchaseItem', ids);
  for (const id of ids) {
    await action.update('purchaseItem', id, { boughtAt: bought ? action.now : null });
  }
}
