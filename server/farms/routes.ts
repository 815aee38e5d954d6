import { joinFarmInput } from '@/core/accounts';
import { toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { SCHEMAS } from '@/core/records/entities';
import { limitGuesses } from '@/server/accounts/throttle';
import type { Routes } from '@/server/http/routes';
import { write } from '@/server/db/records';
import { joinFarm } from './join';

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
