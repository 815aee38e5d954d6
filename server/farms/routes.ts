import { randomUUID } from 'node:crypto';
import { joinFarmInput } from '@/core/accounts';
import { toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { SCHEMAS, type Farm } from '@/core/records/entities';
import { fold } from '@/core/text';
import { findAccount } from '@/server/accounts/accounts';
import type { Db } from '@/server/db/tables';
import type { Routes } from '@/server/http/routes';
import { load, write } from '@/server/sync/store';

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

export const farmRoutes: Routes = async (app, { db: database, clock }) => {
  app.post('/farms/join', { schema: { body: joinFarmInput } }, async ({ caller, body }) => {
    if (caller.role !== 'owner') throw new ProblemError({ code: 'notAllowed' });
    return write(database, async ({ db, save }) => {
      const adviser = await findAccount(db, 'inviteCode', body.code);
      if (!adviser) throw new ProblemError({ code: 'codeNotFound', field: 'code' });
      const link = { ownerId: caller.id, adviserId: adviser.id };
      if (await isLinked(db, link, body.farmName)) {
        throw new ProblemError({ code: 'alreadyLinked', field: 'farmName' });
      }

      const now = toInstant(clock());
      const farm = SCHEMAS.farm.parse({
        ...link,
        id: randomUUID(),
        name: body.farmName,
        createdAt: now,
        updatedAt: now,
      });
      await save({ entity: 'farm', farmId: farm.id, ...link, record: farm, stamps: {} });
      // Saved again, each person's record lies past the other's cursor.
      for (const id of Object.values(link)) {
        const person = await load(db, 'user', id);
        if (person) await save(person);
      }
      return farm;
    });
  });
};
