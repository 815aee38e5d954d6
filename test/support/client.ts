import { randomUUID } from 'node:crypto';
import type { Role, SignedIn } from '@/core/accounts';
import type { Entity, Farm } from '@/core/records/entities';
import { photoForm } from './photos';

export const PASSWORD = 'correct horse';

export type Member = SignedIn;

/** The answer's body is parsed when it is JSON, and a Buffer otherwise. */
export type Call = (
  method: 'GET' | 'POST',
  url: string,
  as?: { token: string },
  body?: object,
) => Promise<{ status: number; body: any }>;

/** Calls a server that listens at `address`. */
export const overHttp =
  (address: string): Call =>
  async (method, url, as, body) => {
    const isJson = body && !(body instanceof FormData);
    const answer = await fetch(address + url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
    });
    const bytes = Buffer.from(await answer.arrayBuffer());
    const isParsed = answer.headers.get('content-type')?.includes('json');
    return { status: answer.status, body: isParsed ? JSON.parse(bytes.toString()) : bytes };
  };

/** One item of `POST /sync`. Without an id among the fields, it creates a record. */
export const change = (entity: Entity, fields: Record<string, unknown>) => ({
  id: randomUUID(),
  entity,
  create: !fields.id,
  payload: { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields },
});

export type Client = ReturnType<typeof clientOf>;

/** The steps that tests take on their way to something else. Each throws when it is refused. */
export function clientOf(call: Call) {
  let people = 0;

  async function succeed(...request: Parameters<Call>) {
    const { status, body } = await call(...request);
    if (status !== 200) throw new Error(`${request[1]}: ${body.message}`);
    return body;
  }

  return {
    call,
    signUp(role: Role, fields: object = {}): Promise<Member> {
      const person = { name: `${role} ${++people}`, email: `${role}${people}@example.com` };
      const body = { role, password: PASSWORD, ...person, ...fields };
      return succeed('POST', '/auth/signup', undefined, body);
    },
    signIn: ({ user: { email } }: { user: { email: string } }): Promise<Member> =>
      succeed('POST', '/auth/login', undefined, { email, password: PASSWORD }),
    join: (owner: Member, adviser: Member, farmName = 'La Esperanza'): Promise<Farm> =>
      succeed('POST', '/farms/join', owner, { code: adviser.user.inviteCode, farmName }),
    /** Makes or edits one record, and gives its id. */
    async save(as: Member, entity: Entity, fields: Record<string, unknown>): Promise<string> {
      const item = change(entity, fields);
      const [result] = (await succeed('POST', '/sync', as, { changes: [item] })).results;
      if (result.status >= 300) throw new Error(`${entity}: ${result.message}`);
      return item.payload.id;
    },
    /** Gives the photo's id. */
    async upload(as: Member, farmId: string, file?: Buffer, caption = {}): Promise<string> {
      const id = randomUUID();
      await succeed('POST', '/photos', as, await photoForm({ id, farmId, ...caption }, file));
      return id;
    },
    /** All that a fresh install would hold, as lists by entity. */
    async pullAll(as: Member) {
      const all: Record<string, any[]> = {};
      for (let page = { cursor: '', more: true, records: {} }; page.more;) {
        page = await succeed('GET', `/sync?since=${encodeURIComponent(page.cursor)}`, as);
        for (const [entity, records] of Object.entries(page.records)) {
          all[entity] = (all[entity] ?? []).concat(records);
        }
      }
      return all;
    },
  };
}
