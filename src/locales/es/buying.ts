import type { buying as en } from '../en/buying';

export const buying: typeof en = {};
