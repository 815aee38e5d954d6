import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { joinFarmInput } from '@/core/accounts';
import { toInstant, type Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { SCHEMAS, type Farm } from '@/core/records/entities';
import { fold } from '@/core/text';
import { findAccount } from '@/server/accounts/accounts';
import { limitGuesses } from '@/server/accounts/throttle';
import type { Db } from '@/server/db/tables';
import type { Routes } from '@/server/http/routes';
import { load, write, type Writer } from '@/server/sync/store';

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

async function joinFarm(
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

export const farmRoutes: Routes = async (app, services) => {
  const { db, clock } = services;

  app.post(
    '/farms/join',
    {
      schema: {
        summary: "Link a new farm to an adviser's code",
        body: joinFarmInput,
        response: { 200: SCHEMAS.farm },
      },
    },
    async ({ caller, body }) => {
      if (caller.role !== 'owner') throw new ProblemError({ code: 'notAllowed' });
      return limitGuesses(services, ['join', caller.id], () =>
        write(db, (writer) => joinFarm(writer, caller.id, body, toInstant(clock()))),
      );
    },
  );
};
