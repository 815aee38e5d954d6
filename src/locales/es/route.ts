import type { route as en } from '../en/route';

export const route: typeof en = {};
