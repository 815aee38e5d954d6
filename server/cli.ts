import { join } from 'node:path';
import { program } from 'commander';
import { openDatabase } from './db/open';
import { serve } from './serve';
import type { Services } from './services';
import { readSettings } from './settings';

// The bundle is dist/server.js, so this holds for it as for the source.
const WEB_ROOT = join(__dirname, '../dist/web');

async function withServices(command: (services: Services) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  try {
    await command({ db, settings, clock: Date.now });
  } finally {
    await db.destroy();
  }
}

program.name('farm-logbook').description('The Farm Logbook server');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => withServices((services) => serve(services, WEB_ROOT)));

program.parseAsync().catch((error: Error) => program.error(error.message));
