import type { visits as en } from '../en/visits';

export const visits: typeof en = {};
