import { setTimeout as wait } from 'node:timers/promises';
import { buildApp } from './app';
import { webApp } from './http/web';
import type { Services } from './services';

/** How long requests under way get to finish. A phone sends again whatever was cut off. */
const GRACE_MS = 8_000;

/** It goes on listening: under npm a Ctrl+C comes twice, from the terminal and from npm. */
export const stopSignal = (): Promise<unknown> =>
  new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));

/** Serves the API and the web app until the process is told to stop. */
export async function serve(services: Services, webRoot: string): Promise<void> {
  const app = await buildApp(services);
  app.register(webApp, { root: webRoot });
  const { HOST: host, PORT: port } = services.settings;
  const stopped = stopSignal();
  console.log(`Farm Logbook is running at ${await app.listen({ host, port })}`);
  await stopped;
  wait(GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
  await app.close();
}
