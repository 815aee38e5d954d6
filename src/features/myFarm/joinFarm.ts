import type { z } from 'zod';
import { api, syncNow } from '@/auth/session';
import type { joinFarmInput } from '@/core/accounts';
import type { Farm } from '@/core/records/entities';
import type { Logbook } from '@/db/logbook';
import { readCopies, saveCopies } from '@/db/rows';

/** Links a farm, and ends once it is on this phone. */
export async function joinFarm(
  logbook: Logbook,
  input: z.output<typeof joinFarmInput>,
): Promise<Farm> {
  const { data: farm } = await api.http.post<Farm>('/farms/join', input);
  await syncNow();
  // If the signal went in between, a second try would only be told "Already linked".
  await logbook.write(async (writer) => {
    const [pulled] = await readCopies(writer.db, 'farm', [farm.id]);
    if (!pulled) await saveCopies(writer, 'farm', [farm]);
  });
  return farm;
}
