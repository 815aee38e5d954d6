import type { farm as en } from '../en/farm';

export const farm: typeof en = {};
