import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { joinFarmInput } from '@/core/accounts';
import type { Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { SCHEMAS, type Farm } from '@/core/records/entities';
import { fold } from '@/core/text';
import { findAccount } from '@/server/accounts/accounts';
import type { Db } from '@/server/db/tables';
import { load, type Writer } from '@/server/db/records';

type Link = { ownerId: string; adviserId: string };

async function isLinked(db: Db, { ownerId, adviserId }: Link, name: string): Promise<boolean> {
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where((where) => where.and({ entity: 'farm', ownerId, adviserId }))
    .execute();
  return rows
    .map(({ data }): Farm => JSON.parse(data))
    .some((farm) => !farm.deletedAt && fold(farm.name) === fold(name));
}

export async function joinFarm(
  { db, save }: Writer,
  ownerId: string,
  { code, farmName: name }: z.output<typeof joinFarmInput>,
  now: Instant,
): Promise<Farm> {
  const adviser = await findAccount(db, 'inviteCode', code);
  if (!adviser) throw new ProblemError({ code: 'codeNotFound', field: 'code' });
  const link = { ownerId, adviserId: adviser.id };
  if (await isLinked(db, link, name)) {
    throw new ProblemError({ code: 'alreadyLinked', field: 'farmName' });
  }

  const id = randomUUID();
  const farm = SCHEMAS.farm.parse({ ...link, id, name, createdAt: now, updatedAt: now });
  await save({ entity: 'farm', farmId: id, ...link, record: farm, stamps: {} });
  // Saved again, each person's record lies past the other's cursor.
  for (const personId of Object.values(link)) {
    const person = await load(db, 'user', personId);
    if (person) await save(person);
  }
  return farm;
}
