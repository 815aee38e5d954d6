import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /^(_expo\/static|assets)\//;

/** Serves the app's web export: its files, and its one page at every other address. */
export const webApp: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(files, { root, serve: false });
  await app.register(helmet, {
    // expo-sqlite shares memory with its worker, which browsers allow only on an isolated page.
    crossOriginEmbedderPolicy: { policy: 'require-corp' },
    // Whoever ends TLS decides on HSTS.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ["'self'", 'blob:'],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
      },
    },
  });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { public: true }, schema: { hide: true } },
    ({ params: { '*': path }, headers }, reply) => {
      if (HASHED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      const isPage = !path || headers.accept?.includes('text/html');
      return reply.sendFile(isPage ? 'index.html' : path);
    },
  );
};
