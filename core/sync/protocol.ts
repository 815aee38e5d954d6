import { z } from 'zod';
import type { Account } from '@/core/accounts';
import type { Instant } from '@/core/days';
import { flag, type Problem } from '@/core/problems';
import type { Entity } from '@/core/records/entities';

export const SYNC_LIMITS = {
  /** Above the largest action: correcting every row of the longest visit. */
  changesPerPush: 2_500,
  /** As JSON. At three bytes a character it is still well inside `LIMITS.bodyBytes`. */
  actionCharacters: 1_300_000,
} as const;

export type Fields = Record<string, unknown>;

/** When each edited field was written, and under `created` the stamp of all the others. */
export type Stamps = Record<string, Instant>;

/** A record of any entity, as it travels. */
export type Copy = Fields & {
  id: string;
  updatedAt: Instant;
  /** Absent until the record is edited. */
  stamps?: Stamps;
  /** On a joined farm: the server's proof that it linked these two people. */
  seal?: string;
};

/** The transcript that an edit started from, and how many of its characters the edit kept. */
const basis = z.object({ digest: z.string().max(36), kept: z.int().min(0) });
export type Basis = z.infer<typeof basis>;

export type Change = {
  id: string;
  entity: Entity;
  payload: Copy;
  create?: boolean;
  actionId?: string;
  basis?: Basis;
};

const label = z.string().regex(/^[\x20-\x7e]{1,100}$/);

/** A place in the server's history. Opaque to phones. */
const cursor = z.string().max(100).optional();

const batch = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).max(SYNC_LIMITS.changesPerPush, flag('tooMany', SYNC_LIMITS.changesPerPush));

// Entity and payload are checked item by item, so that one bad change does not stop the rest.
const item = { entity: z.string().max(100), payload: z.unknown() };

export const pushInput = z.object({
  changes: batch(
    z.object({
      id: label,
      ...item,
      create: z.boolean().optional(),
      actionId: label.optional(),
      basis: basis.optional(),
    }),
  ),
  since: cursor,
  mark: cursor,
});

export const pullInput = z.object({ since: cursor, mark: cursor });

export const resendInput = z.object({ copies: batch(z.object(item)), mark: cursor });

export type ChangeResult = {
  id: string;
  status: number;
  message?: string;
  problem?: Problem;
  /** The record as it stands, when the change did not apply as sent. */
  record?: Copy;
};

/** `mark` is the newest point of the server's history that the phone now depends on. */
export type Pushed = {
  results: ChangeResult[];
  mark: string;
  /** A pull from `since` to `mark` would bring only what the phone has just sent. */
  caughtUp?: boolean;
};

/** `missing` names the copies whose record only someone else can bring back. */
export type Resent = { missing: string[]; mark: string };

export type Page = {
  records: Partial<Record<Entity, Copy[]>>;
  me: Account;
  cursor: string;
  more: boolean;
  serverTime: Instant;
};
