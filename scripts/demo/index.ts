// `npm run demo`: the product on a throwaway database, with a few months of visits in it.
import { resolve } from 'node:path';
import { stopSignal } from '@/server/serve';
import { readSettings } from '@/server/settings';
import { startWorld } from '@/test/support/world';
import { EMAILS, PASSWORD, playStory } from './story';

async function demo(): Promise<void> {
  const { HOST: host, PORT: port } = readSettings(process.env);
  const world = await startWorld({ webRoot: resolve('dist/web'), host, port });
  await playStory(world);
  console.log(`Farm Logbook is running at ${world.url}

  Adviser   ${EMAILS.adviser}   ${PASSWORD}
  Owner     ${EMAILS.owner}     ${PASSWORD}

Open the second one in a private window. Nothing is kept after Ctrl+C.`);
  await stopSignal();
  await world.stop();
}

demo().catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});
