import type { Entity } from '@/core/records/entities';
import type { Action } from '@/db/action';

/** The values whose history is followed. Stated here anew, so as not to trust the code on trial. */
const FOLLOWED: Record<Entity, string[][]> = {
  user: [['name']],
  farm: [['name'], ['crop'], ['lat', 'lng']],
  plot: [['name']],
  storehouse: [['name']],
  visit: [['status', 'rescheduledTo'], ['diagnosis']],
  purchaseItem: [['boughtAt']],
  task: [['title'], ['dueDate'], ['status', 'reason']],
  photo: [['note']],
};

/** The engine lets a clock be this far off. */
const TOLERANCE_MS = 1_000;

export type Write = {
  author: number;
  value: string;
  /** What the author was looking at. Absent when the write made the record. */
  saw?: string;
  /** Whether its stamp could differ from the true time. */
  isAhead: boolean;
  isBehind: boolean;
};

export type History = { id: string; fields: string[]; writes: Write[] };

export const valueOf = (record: object, fields: string[]) =>
  JSON.stringify(fields.map((field) => record[field]));

/** What people did, in true order, taken from the actions and not from the queue. */
export class Ledger {
  readonly histories = new Map<string, History>();
  readonly made = new Set<string>();
  readonly deleted = new Set<string>();
  /** Next instances that the server dropped, because their series had ended. */
  readonly dropped = new Set<string>();
  readonly stopped = new Set<string>();
  /** Correcting a visit can start a stopped series again, which leaves its end undecided. */
  hasRestartedSeries = false;
  readonly photos = new Set<string>();
  readonly dictated: { visitId: string; word: string; author: number }[] = [];

  watch(action: Action, author: number, trueNow: number): Action {
    const note = (entity: Entity, before: { updatedAt: string } | undefined, after) => {
      const error = Date.parse(action.now) - trueNow;
      const inherited = before ? Date.parse(before.updatedAt) - trueNow : 0;
      const isAhead = Math.max(error, inherited) > TOLERANCE_MS;
      for (const fields of FOLLOWED[entity]) {
        const [saw, value] = [before && valueOf(before, fields), valueOf(after, fields)];
        if (saw === value) continue;
        const key = `${after.id} ${fields}`;
        if (!this.histories.has(key)) this.histories.set(key, { id: after.id, fields, writes: [] });
        const write = { author, value, saw, isAhead, isBehind: error < -TOLERANCE_MS };
        this.histories.get(key)!.writes.push(write);
      }
    };

    return {
      ...action,
      create: async (entity, fields) => {
        const existed = fields.id && (await action.find(entity, fields.id));
        const record = await action.create(entity, fields);
        if (!existed) note(entity, undefined, record);
        this.made.add(record.id);
        return record;
      },
      update: async (entity, id, fields) => {
        const before = await action.get(entity, id);
        await action.update(entity, id, fields);
        const after = await action.get(entity, id);
        note(entity, before, after);
        if (before['recurrence'] === after['recurrence']) return;
        if (after['recurrence'] === 'none') this.stopped.add(id);
        else this.hasRestartedSeries = true;
      },
      remove: async (entity, id) => {
        await action.remove(entity, id);
        this.deleted.add(id);
      },
    };
  }
}
