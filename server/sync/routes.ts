import { z } from 'zod';
import { toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import type { Photo } from '@/core/records/entities';
import * as field from '@/core/records/fields';
import type { Actor } from '@/core/sync/permissions';
import { pullInput, pushInput, resendInput, type Page } from '@/core/sync/protocol';
import { loadAccount } from '@/server/accounts/accounts';
import { write } from '@/server/db/records';
import type { Routes } from '@/server/http/routes';
import { removePhotoFiles } from '@/server/photos/photos';
import { Desk } from './desk';
import { sortVisit } from './dictation';
import { cursorAt, openEpoch, readCursor } from './history';
import { readPage } from './pull';
import { applyChanges } from './push';
import { takeBackCopies } from './resend';

export const syncRoutes: Routes = async (app, { db, files, clock }) => {
  await openEpoch(db);

  /** Nothing is written for a phone that remembers more than this server does. */
  async function atDesk<Result>(
    actor: Actor,
    mark: string | undefined,
    work: (desk: Desk) => Promise<Result>,
  ): Promise<Result & { mark: string }> {
    const { answer, deletedPhotos } = await write(db, async (writer) => {
      const { head } = writer;
      await readCursor(writer.db, { ...head, seq: head.seq - 1 }, 'mark', mark);
      const desk = new Desk(writer, actor, toInstant(clock()));
      const answer = { ...(await work(desk)), mark: cursorAt(head, head.seq) };
      const deleted = desk
        .changed()
        .filter(({ entity, copy }) => entity === 'photo' && copy.deletedAt);
      return { answer, deletedPhotos: deleted.map(({ copy }) => copy as Photo) };
    });
    // The deletion has committed, so a file that will not go must not fail the request.
    await Promise.all(deletedPhotos.map((photo) => removePhotoFiles(files, photo))).catch((err) =>
      app.log.error({ err }, "A deleted photo's file is left"),
    );
    return answer;
  }

  app.get(
    '/sync',
    { schema: { summary: 'A page of the records changed since a cursor', querystring: pullInput } },
    async ({ caller, query }, reply) => {
      const { records, ...place } = await readPage(db, caller, query);
      const me = await loadAccount(db, caller.id);
      const rest: Omit<Page, 'records'> = { ...place, me, serverTime: toInstant(clock()) };
      reply.type('application/json');
      return `{"records":${records},${JSON.stringify(rest).slice(1)}`;
    },
  );

  app.post(
    '/sync',
    { schema: { summary: 'Apply changes in order, with a result for each', body: pushInput } },
    ({ caller, body }) => atDesk(caller, body.mark, (desk) => applyChanges(desk, body)),
  );

  app.post(
    '/sync/resend',
    { schema: { summary: 'Take back records lost in a restore', body: resendInput } },
    ({ caller, body }) =>
      atDesk(caller, body.mark, async (desk) => ({
        missing: await takeBackCopies(desk, body.copies),
      })),
  );

  app.post(
    '/visits/:id/structure',
    { schema: { summary: "Sort a visit's transcript", params: z.object({ id: field.id }) } },
    async ({ caller, params, log }) => {
      const { visit } = await atDesk(caller, undefined, async (desk) => {
        const held = await desk.mustFindOwn(params, 'id', 'visit');
        if (caller.role !== 'adviser') throw new ProblemError({ code: 'notAllowed' });
        const sorted = sortVisit(held.copy, (err) => log.error({ err }, 'Sorting failed'));
        await desk.attempt(async () => desk.revise(held, sorted));
        await desk.save();
        return { visit: sorted };
      });
      return visit;
    },
  );
};
