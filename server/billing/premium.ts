import { addMonths } from 'date-fns/addMonths';
import { PLAN_MONTHS, type PlanId } from '@/core/access';
import type { Account } from '@/core/accounts';
import { DAY_MS, toInstant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { loadAccount } from '@/server/accounts/accounts';
import { digest, grouped, randomCode } from '@/server/accounts/secrets';
import type { Db } from '@/server/db/tables';
import type { Services } from '@/server/services';
import { write } from '@/server/db/records';

const GIFT_CODE_LENGTH = 16;

/** New time is added to whatever is left. */
async function extend(
  db: Db,
  id: string,
  now: number,
  endFrom: (start: number) => number,
): Promise<Account> {
  const account = await loadAccount(db, id);
  const start = Math.max(now, account.premiumUntil ? Date.parse(account.premiumUntil) : 0);
  const premiumUntil = toInstant(endFrom(start));
  await db.updateTable('accounts').set({ premiumUntil }).where('id', '=', id).execute();
  return { ...account, premiumUntil };
}

/** Records the grant. No payment is taken. */
export function purchase(services: Services, accountId: string, plan: PlanId): Promise<Account> {
  return write(services.db, ({ db }) =>
    extend(db, accountId, services.clock(), (start) => +addMonths(start, PLAN_MONTHS[plan])),
  );
}

export function redeem(services: Services, accountId: string, code: string): Promise<Account> {
  const codeHash = digest(code);
  return write(services.db, async ({ db }) => {
    const gift = await db
      .selectFrom('giftCodes')
      .selectAll()
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (!gift) throw new ProblemError({ code: 'codeNotFound', field: 'code' });
    if (gift.redeemedBy) throw new ProblemError({ code: 'codeUsed', field: 'code' });
    await db
      .updateTable('giftCodes')
      .set({ redeemedBy: accountId })
      .where('codeHash', '=', codeHash)
      .execute();
    return extend(db, accountId, services.clock(), (start) => start + gift.days * DAY_MS);
  });
}

/** Only their hashes are kept, so this is the one time that the codes can be read. */
export async function mintGiftCodes(db: Db, days: number, count = 1): Promise<string[]> {
  const codes = Array.from({ length: count }, () => randomCode(GIFT_CODE_LENGTH));
  await db
    .insertInto('giftCodes')
    .values(codes.map((code) => ({ codeHash: digest(code), days })))
    .execute();
  return codes.map(grouped);
}
