import { randomUUID } from 'node:crypto';
import type { Action } from '@/db/action';

/** A farm for a client with no account. */
export const addFarm = (action: Action, name: string, fields: object = {}) =>
  action.create('farm', { name, adviserId: randomUUID(), createdAt: action.now, ...fields });
