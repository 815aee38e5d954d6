import type { dictate as en } from '../en/dictate';

export const dictate: typeof en = {};
