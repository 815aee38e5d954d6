import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '@/server/settings';

export type LogStream = { write: (line: string) => void };

/** A log line holds no header, body or address bar text, so no secret and nothing about a farm. */
export const logOptions = (
  { LOG_LEVEL }: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  stream,
  serializers: {
    req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
    err: ({ name, code, message, stack = '' }) => ({
      type: name,
      code,
      // System and database errors have a code. Others, such as JSON's, may quote their input.
      message: code ? message : '',
      stack: stack.slice(stack.indexOf(message) + message.length).trim(),
    }),
  },
});
