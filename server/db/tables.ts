import type { Kysely } from 'kysely';
import type { Role } from '@/core/accounts';
import type { Instant } from '@/core/days';
import type { SyncTables } from '@/server/sync/tables';

/** What only the server may set. The name and phone sync, so they are in the `user` record. */
type AccountRow = {
  id: string;
  role: Role;
  email: string;
  passwordHash: string;
  inviteCode: string | null;
  trialStart: Instant;
  premiumUntil: Instant | null;
};

export type Tables = SyncTables & {
  accounts: AccountRow;
  sessions: { tokenHash: string; accountId: string; createdAt: Instant };
  giftCodes: { codeHash: string; days: number; redeemedBy: string | null };
  resetCodes: { accountId: string; codeHash: string; expiresAt: Instant };
  /** Recent tries at something that can be guessed, for throttling. */
  tries: { keyHash: string; count: number; expiresAt: Instant };
};

export type Db = Kysely<Tables>;
