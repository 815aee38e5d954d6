import { join } from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { version } from '../package.json';
import { issueResetCode } from './accounts/passwords';
import { backUp, restore, type PhotoCount } from './backup';
import { mintGiftCodes } from './billing/premium';
import { openDatabase, requireDatabase } from './db/open';
import { openFileStore } from './photos/files';
import { serve } from './serve';
import type { Services } from './services';
import { readSettings } from './settings';

// The bundle is dist/server.js, so this holds for it as for the source.
const WEB_ROOT = join(__dirname, '../dist/web');

async function withServices(command: (services: Services) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  try {
    await command({ db, files: openFileStore(settings), settings, clock: Date.now });
  } finally {
    await db.destroy();
  }
}

const needsDatabase = (): void => requireDatabase(readSettings(process.env));

const upTo = (max: number) => (typed: string) => {
  if (/^[1-9]\d*$/.test(typed) && Number(typed) <= max) return Number(typed);
  throw new InvalidArgumentError(`It must be a whole number from 1 to ${max}.`);
};

function report(done: string, { copied, missing }: PhotoCount): void {
  console.log(`${done}. Photos: ${copied}.`);
  if (missing) throw new Error(`Photos whose files could not be found: ${missing}.`);
}

program
  .name('farm-logbook')
  .description('The Farm Logbook server. Every command reads its settings from the environment.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => withServices((services) => serve(services, WEB_ROOT)));

program
  .command('gift-codes')
  .description('mint single-use gift codes and print them, one a line')
  .requiredOption('--days <days>', 'the days of premium that each gives', upTo(3650))
  .option('--count <count>', 'how many to mint', upTo(10_000), 1)
  .hook('preAction', needsDatabase)
  .action(({ days, count }: { days: number; count: number }) =>
    withServices(async ({ db }) => console.log((await mintGiftCodes(db, days, count)).join('\n'))),
  );

program
  .command('reset-password <email>')
  .description('print a code with which that person can set a new password, once, within a day')
  .hook('preAction', needsDatabase)
  .action((email: string) =>
    withServices(async (services) => {
      console.log(await issueResetCode(services, email.trim().toLowerCase()));
    }),
  );

program
  .command('backup <folder>')
  .description('copy the database and the photos into a new folder, while the server runs')
  .hook('preAction', needsDatabase)
  .action((folder: string) =>
    withServices(async (services) =>
      report(`Backed up to ${folder}`, await backUp(services, folder)),
    ),
  );

program
  .command('restore <folder>')
  .description('load a backup; stop the server first')
  .option('--replace', 'replace a database that has accounts')
  .action((folder: string, options: { replace?: boolean }) =>
    withServices(async (services) => {
      report(`Restored from ${folder}`, await restore(services, folder, options));
    }),
  );

// A failed connection to a host with several addresses has a code but no message.
program
  .parseAsync()
  .catch(({ message, code }: NodeJS.ErrnoException) => program.error(message || `${code}`));
