import { createHash, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** No O or I, which read as digits, and no 0 or 1. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** The stored form of a long random secret. Unlike a password, it needs no slow hash. */
export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

/** A code as it is handed to a person: ABCD-EFGH. */
export const grouped = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

// Normalised, because keyboards spell "ñ" in two ways.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export const isPassword = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password.normalize());
