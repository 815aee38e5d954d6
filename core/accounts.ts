import { z } from 'zod';
import { LIMITS } from './limits';
import { flag } from './problems';
import * as field from './records/fields';

export const ROLES = ['adviser', 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** The signed-in user, as `GET /me` gives it. */
export const account = z.object({
  id: z.uuid(),
  role: z.enum(ROLES),
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  inviteCode: z.string().nullable(),
  trialStart: z.iso.datetime(),
  premiumUntil: z.iso.datetime().nullable(),
  voiceAssistant: z.boolean(),
});
export type Account = z.infer<typeof account>;

export const signedIn = z.object({ token: z.string(), user: account });
export type SignedIn = z.infer<typeof signedIn>;

const MIN_PASSWORD = 8;

const email = field
  .requiredText(LIMITS.email)
  .toLowerCase()
  .regex(/^[^\s@]+@([^\s@.]+\.)+[^\s@.]+$/, flag('notEmail'));

const currentPassword = field.text(LIMITS.password).min(1, flag('required'));

const newPassword = currentPassword.min(MIN_PASSWORD, flag('tooShort', MIN_PASSWORD));

/** An adviser's, gift or reset code. Case, spaces and dashes make no difference. */
const typedCode = field
  .text(LIMITS.name)
  .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .min(1, flag('required'));

export const signInInput = z.object({ email, password: currentPassword });

export const signUpInput = z.object({
  role: z.enum(ROLES, { error: flag('required') }),
  name: field.name,
  email,
  password: newPassword,
  phone: field.phone.optional(),
});

export const joinFarmInput = z.object({ code: typedCode, farmName: field.name });

export const redeemInput = z.object({ code: typedCode });

export const changePasswordInput = z.object({ password: currentPassword, newPassword });

export const resetPasswordInput = z.object({ email, code: typedCode, newPassword });

export const deleteAccountInput = z.object({ password: currentPassword });
