import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Entity } from '@/core/records/entities';
import type { Change, Copy, Page, Pushed, Resent } from '@/core/sync/protocol';
import { ApiError, toApiError } from './failures';

export { ApiError };

const TIMEOUT_MS = 20_000;
/** A full page or a photo on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type SyncCalls = {
  push(changes: Change[], since: string, mark: string): Promise<Pushed>;
  pull(since: string, mark: string): Promise<Page>;
  resend(copies: { entity: Entity; payload: Copy }[], mark: string): Promise<Resent>;
  structure(visitId: string): Promise<unknown>;
  upload(form: FormData): Promise<unknown>;
};

export type Api = {
  /** Adds the bearer header, and fails only with an `ApiError`. */
  http: AxiosInstance;
  syncCalls(signal: AbortSignal): SyncCalls;
};

type Options = { baseUrl: string; token(): string | null | Promise<string | null> };

export function createApi({ baseUrl, token }: Options): Api {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS });
  http.interceptors.request.use(async (request) => {
    const bearer = await token();
    if (bearer) request.headers.set('Authorization', `Bearer ${bearer}`, false);
    return request;
  });
  http.interceptors.response.use(
    (answer) => {
      // Our answers are JSON. A login page also comes with a 200.
      const isText = typeof answer.data === 'string' && !answer.config.responseType;
      if (isText) throw new ApiError('unreachable', null, answer.status);
      return answer;
    },
    (error) => Promise.reject(toApiError(error)),
  );

  function syncCalls(signal: AbortSignal): SyncCalls {
    /** `proof` is a field that our server's answer always has. */
    async function call<T>(proof: string, request: AxiosRequestConfig): Promise<T> {
      const config = { method: 'POST', timeout: TRANSFER_TIMEOUT_MS, signal, ...request };
      const { data, status } = await http.request(config);
      if (data?.[proof] === undefined) throw new ApiError('unreachable', null, status);
      return data;
    }
    return {
      push: (changes, since, mark) =>
        call('results', { url: '/sync', data: { changes, since, mark } }),
      pull: (since, mark) =>
        call('cursor', { method: 'GET', url: '/sync', params: { since, mark: mark || undefined } }),
      resend: (copies, mark) => call('missing', { url: '/sync/resend', data: { copies, mark } }),
      structure: (id) => call('id', { url: `/visits/${id}/structure`, data: {} }),
      upload: (data) =>
        call('remoteUrl', {
          url: '/photos',
          data,
          // Without it, axios on Android labels the form as URL-encoded.
          headers: { 'Content-Type': 'multipart/form-data' },
        }),
    };
  }

  return { http, syncCalls };
}
