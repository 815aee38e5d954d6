import type { Role, SignedIn } from '@/core/accounts';
import { toDay } from '@/core/days';
import type { Language } from '@/core/languages';
import type { Action } from '@/db/action';
import { addDictation, sortNow } from '@/features/dictation/actions';
import { confirmVisit } from '@/features/review/actions';
import { planVisit } from '@/features/visits/actions';
import { webApp } from '@/server/http/web';
import { openPhone } from './phone';
import { picture } from './photos';
import { startServer } from './server';

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Person = Awaited<ReturnType<typeof withPhone>>;

/** Gives someone a phone that is always up to date. */
export async function withPhone(url: string, { token, user }: SignedIn) {
  const { logbook, engine } = await openPhone({ url }, { token, user });
  return {
    token,
    user,
    /** Does something on an up-to-date phone, and sends it. */
    async act<T>(work: (action: Action) => Promise<T>): Promise<T> {
      await engine.sync();
      return logbook.act(work).finally(engine.sync);
    },
    /** The phone's database after a sync. */
    async db() {
      await engine.sync();
      return logbook.db;
    },
  };
}

type Dictated = {
  farmId: string;
  words: string;
  day?: string;
  language?: Language;
  placeId?: string;
};

/** Plans a visit, dictates it and confirms it as sorted. */
export async function recordVisit(action: Action, dictated: Dictated) {
  const { farmId, placeId, words, day = toDay(new Date()), language = 'en' } = dictated;
  const { id } = await planVisit(action, { farmId, placeId, scheduledFor: day });
  await addDictation(action, id, words, language);
  await sortNow(action, id);
  await confirmVisit(action, id, (await action.get('visit', id)).draft!);
  return action.get('visit', id);
}

/** The real server on a loopback port, and the people who use it. */
export async function startWorld({ webRoot = '', host = '127.0.0.1', port = 0 } = {}) {
  const server = await startServer();
  if (webRoot) server.app.register(webApp, { root: webRoot });
  const url = await server.app.listen({ host, port });

  const person = async (role: Role, fields: object = {}) =>
    withPhone(url, await server.signUp(role, fields));

  return {
    url,
    server,
    person,
    recordVisit,
    /** Uploads a photo of 800×600, tagged pest. */
    async addPhoto(as: SignedIn, farmId: string) {
      await server.upload(as, farmId, await picture(800, 600).jpeg().toBuffer(), { tags: 'pest' });
    },
    /** An adviser and an owner who share a farm. */
    async pair(farmName = 'Hill Farm') {
      const adviser = await person('adviser', { name: 'Ana Ruiz', phone: '+12025550143' });
      const owner = await person('owner', { name: 'Tom Hale', phone: '+12025550178' });
      return { adviser, owner, farm: await server.join(owner, adviser, farmName) };
    },
    stop() {
      server.app.server.closeAllConnections();
      return server.stop();
    },
  };
}
