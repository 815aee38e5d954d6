import { createHash, randomInt } from 'node:crypto';

/** No O or I, which read as digits, and no 0 or 1. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** The stored form of a long random secret. Unlike a password, it needs no slow hash. */
export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
