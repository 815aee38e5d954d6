import type { Instant } from '@/core/days';
import { ProblemError } from '@/core/problems';
import { ENTITIES, type Entity } from '@/core/records/entities';
import type { Actor } from '@/core/sync/permissions';
import type { Copy, Fields } from '@/core/sync/protocol';
import { REFERENCES } from '@/core/sync/rules';
import { copyJson, loadRows, type Place, type Stored, type Writer } from '@/server/db/records';

/** A record with its stamps, and the farm and people that it belongs to. */
export type Held = Place & { copy: Copy };

const isId = (id: unknown): id is string => typeof id === 'string' && /^[0-9a-f-]{36}$/.test(id);

/** An item of a request, of which nothing is known yet. */
export type Sent = { entity: string; payload: unknown };

export function readSent({ entity, payload }: Sent): { entity: Entity; payload: Fields } {
  if (!ENTITIES.includes(entity as Entity)) {
    throw new ProblemError({ code: 'invalid', field: 'entity' });
  }
  if (!payload || typeof payload !== 'object') {
    throw new ProblemError({ code: 'required', field: 'payload' });
  }
  return { entity: entity as Entity, payload: payload as Fields };
}

/**
 * The records that one request works on. They are read in bulk, changed in memory, where a refused
 * action can be undone, and saved in bulk.
 */
export class Desk {
  private readonly read = new Map<string, Held | undefined>();
  private readonly accepted = new Map<string, Held>();
  private readonly tentative = new Map<string, Held>();

  constructor(
    readonly writer: Writer,
    readonly actor: Actor,
    readonly now: Instant,
  ) {}

  /** Reads ahead every record that the items name. */
  async prepare(items: Sent[]): Promise<void> {
    const ids = new Set<string>();
    for (const { payload } of items) {
      for (const field of REFERENCES) {
        const id = (payload as Fields)?.[field];
        if (isId(id) && !this.read.has(id)) ids.add(id);
      }
    }
    await this.fetch([...ids]);
  }

  private async fetch(ids: string[]): Promise<void> {
    for (const id of ids) this.read.set(id, undefined);
    for (const row of await loadRows(this.writer.db, ids)) {
      const { id, entity, farmId, ownerId, adviserId } = row;
      this.read.set(id, { entity, farmId, ownerId, adviserId, copy: JSON.parse(copyJson(row)) });
    }
  }

  /** Whoever's it is. */
  async find(id: string): Promise<Held | undefined> {
    if (!this.read.has(id)) await this.fetch([id]);
    return this.tentative.get(id) ?? this.accepted.get(id) ?? this.read.get(id);
  }

  /** A record that has been looked for, as it was before this request. */
  original(id: string): Copy | undefined {
    return this.read.get(id)?.copy;
  }

  /** Another's record is treated like one that does not exist. */
  async findOwn(id: unknown, ...entities: Entity[]): Promise<Held | undefined> {
    const held = isId(id) ? await this.find(id) : undefined;
    const isOwn = held?.ownerId === this.actor.id || held?.adviserId === this.actor.id;
    return held && isOwn && entities.includes(held.entity) ? held : undefined;
  }

  async mustFindOwn(sent: Fields, field: string, ...entities: Entity[]): Promise<Held> {
    if (sent[field] === undefined) throw new ProblemError({ code: 'required', field });
    const held = await this.findOwn(sent[field], ...entities);
    if (!held) throw new ProblemError({ code: 'notFound', field });
    return held;
  }

  put(held: Held): void {
    this.tentative.set(held.copy.id, held);
  }

  /** Puts a new version of a record, if it is one. */
  revise(held: Held, copy: Copy): void {
    if (copy !== held.copy) this.put({ ...held, copy });
  }

  /** Keeps all that `work` puts, or none of it. Gives the refusal, if there was one. */
  async attempt(work: () => Promise<void>): Promise<ProblemError | undefined> {
    try {
      await work();
      for (const [id, held] of this.tentative) this.accepted.set(id, held);
      return undefined;
    } catch (error) {
      if (error instanceof ProblemError) return error;
      throw error;
    } finally {
      this.tentative.clear();
    }
  }

  /** The records that this request changed. */
  changed(): Held[] {
    return [...this.accepted.values()];
  }

  save(): Promise<void> {
    const stored = this.changed().map(({ entity, farmId, ownerId, adviserId, copy }) => {
      const { stamps = {}, ...record } = copy;
      return { entity, farmId, ownerId, adviserId, record, stamps } as Stored;
    });
    return this.writer.save(...stored);
  }
}
