import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import Sqlite from 'better-sqlite3';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { createApi } from '@/api/client';
import type { Account } from '@/core/accounts';
import { ENTITIES, type Entity, type RecordOf } from '@/core/records/entities';
import { openLogbook, type Logbook } from '@/db/logbook';
import { readCopies } from '@/db/rows';
import { createSyncEngine, type SyncEngine } from '@/sync/engine';
import { failedItems, pendingCount } from '@/sync/queue';
import { picture } from './photos';
import { sqliteConnection } from './sqlite';

export type Request = InternalAxiosRequestConfig;
export type Answer = { status: number; data: string };

/** Stands between a phone and its server. It may drop, repeat or replace what passes. */
export type Network = (request: Request, deliver: () => Promise<Answer>) => Promise<Answer>;

export const GOOD: Network = (_, deliver) => deliver();
export const OFFLINE: Network = () => Promise.reject(new AxiosError('Network Error'));
export const LOSES_ANSWERS: Network = (request, deliver) =>
  deliver().then(() => OFFLINE(request, deliver));

/** A server in this process, reached with no socket, or the address of one. */
export type Reachable = { app: FastifyInstance } | { url: string };

async function deliverTo(server: Reachable, request: Request): Promise<Answer> {
  if ('url' in server) {
    const sent = { ...request, baseURL: server.url, validateStatus: null, proxy: false as const };
    return axios.getAdapter('http')(sent);
  }
  const headers = request.headers.toJSON(true) as Record<string, string>;
  let body = request.data;
  if (body instanceof FormData) {
    const encoded = new Response(body);
    headers['Content-Type'] = encoded.headers.get('content-type')!;
    body = Buffer.from(await encoded.arrayBuffer());
  }
  const method = request.method === 'get' ? 'GET' : 'POST';
  const answer = await server.app.inject({ method, url: axios.getUri(request), headers, body });
  return { status: answer.statusCode, data: answer.body };
}

type Options = { clock?: () => number; newId?: () => string; sqlite?: Sqlite.Database };

let jpeg: Promise<Buffer>;

/** The app without its screens: the real logbook, client and engine, on real SQLite. */
export class Phone {
  logbook!: Logbook;
  engine!: SyncEngine;
  network = GOOD;
  token: string;
  account: Account;
  readonly sqlite: Sqlite.Database;
  /** What the app would send to crash reporting. */
  readonly faults: unknown[] = [];

  constructor(
    public server: Reachable,
    member: { token: string; user: Account },
    private readonly options: Options,
  ) {
    ({ token: this.token, user: this.account } = member);
    this.sqlite = options.sqlite ?? new Sqlite(':memory:');
  }

  /** Starts the app again: all that is not in the database is forgotten. */
  async restart() {
    await this.engine?.stop();
    const { clock, newId = randomUUID } = this.options;
    this.logbook = await openLogbook(sqliteConnection(this.sqlite), { newId, clock });
    const api = createApi({ baseUrl: '', token: () => this.token });
    api.http.defaults.adapter = async (config) => {
      const answer = await this.network(config, () => deliverTo(this.server, config));
      const response = { statusText: '', headers: {}, ...answer, config } as AxiosResponse;
      if (answer.status < 300) return response;
      throw new AxiosError('Request failed', undefined, config, undefined, response);
    };
    this.engine = await createSyncEngine({
      logbook: this.logbook,
      api,
      account: this.account,
      onAccount: (account) => (this.account = account),
      onFault: (error) => this.faults.push(error),
      readPhoto: async () =>
        new Blob([new Uint8Array(await (jpeg ??= picture(8, 8).jpeg().toBuffer()))]),
    });
  }

  act: Logbook['act'] = (work) => this.logbook.act(work);
  sync = () => this.engine.sync();
  pending = () => pendingCount(this.logbook.db);
  failed = () => failedItems(this.logbook.db);

  /** One round of sync over the given network. */
  async syncOver(network: Network) {
    const usual = this.network;
    this.network = network;
    await this.sync();
    this.network = usual;
  }

  /** The records that screens would list, in the order that they arrived. */
  async all<E extends Entity>(entity: E) {
    const copies = await readCopies(this.logbook.db, entity);
    return copies.filter(({ deletedAt }) => !deletedAt) as RecordOf<E>[];
  }

  get = <E extends Entity>(entity: E, id: string) => this.act((action) => action.find(entity, id));

  /** Every row, deleted ones too, in a form that two phones can be compared by. */
  contents() {
    const rows = (entity: Entity) =>
      this.sqlite.prepare<[], { fileName?: string }>(`select * from ${entity} order by id`).all();
    return ENTITIES.flatMap((entity) =>
      rows(entity).map(({ fileName, ...row }) => ({ entity, ...row })),
    );
  }
}

export async function openPhone(
  server: Reachable,
  member: { token: string; user: Account },
  options: Options = {},
) {
  const phone = new Phone(server, member, options);
  await phone.restart();
  return phone;
}

/** Twice round, so that each phone has what every other one sent. */
export async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
