import { toInstant } from '@/core/days';
import { ProblemError, type ProblemCode } from '@/core/problems';
import type { Services } from '@/server/services';
import { digest } from './secrets';

// Tries are counted in the database, so that every server process sees the same count.

export const WINDOW_MS = 15 * 60_000;
export const MAX_TRIES = { guesses: 10, guessesFromAnywhere: 100, signUps: 500 };

const WRONG_GUESSES: ProblemCode[] = [
  'wrongCredentials',
  'wrongPassword',
  'codeNotFound',
  'emailTaken',
];

const hashOf = (key: string[]): string => digest(JSON.stringify(key));

async function takeTry({ db, clock }: Services, key: string[], max: number): Promise<void> {
  await db.deleteFrom('tries').where('expiresAt', '<=', toInstant(clock())).execute();
  const taken = await db
    .insertInto('tries')
    .values({ keyHash: hashOf(key), count: 1, expiresAt: toInstant(clock() + WINDOW_MS) })
    .onConflict((conflict) =>
      conflict
        .column('keyHash')
        .doUpdateSet((row) => ({ count: row('tries.count', '+', 1) }))
        .where('tries.count', '<', max),
    )
    .returning('count')
    .executeTakeFirst();
  if (!taken) throw new ProblemError({ code: 'tooManyTries' });
}

async function giveBack({ db }: Services, key: string[]): Promise<void> {
  await db
    .updateTable('tries')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('keyHash', '=', hashOf(key))
    .execute();
}

/**
 * Refuses `guess` once `key` has had too many wrong ones. The try is taken first and given back
 * when it was not wrong, so that guesses made all at once are counted too.
 */
export async function limitGuesses<Result>(
  services: Services,
  key: string[],
  guess: () => Promise<Result>,
  max = MAX_TRIES.guesses,
): Promise<Result> {
  await takeTry(services, key, max);
  let wasWrong = false;
  try {
    return await guess();
  } catch (error) {
    wasWrong = error instanceof ProblemError && WRONG_GUESSES.includes(error.problem.code);
    throw error;
  } finally {
    // Losing a try is no reason to report a failure for work that was done.
    if (!wasWrong) await giveBack(services, key).catch(() => {});
  }
}

/**
 * For calls with no session. Never by address alone, which a whole village may share; and one
 * address can use only a small share of an email's tries, so it cannot lock that person out.
 */
export function limitGuessesByEmail<Result>(
  services: Services,
  { action, email, ip }: { action: string; email: string; ip: string },
  guess: () => Promise<Result>,
): Promise<Result> {
  return limitGuesses(services, [action, email, ip], () =>
    limitGuesses(services, [action, email], guess, MAX_TRIES.guessesFromAnywhere),
  );
}

/** Stops a flood of new accounts from one address. */
export const countSignUp = (services: Services, ip: string): Promise<void> =>
  takeTry(services, ['new accounts', ip], MAX_TRIES.signUps);
