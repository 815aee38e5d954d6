import type { answers as en } from '../en/answers';

export const answers: typeof en = {};
