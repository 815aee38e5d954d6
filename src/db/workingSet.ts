import type { Entity } from '@/core/records/entities';
import type { Copy } from '@/core/sync/protocol';
import { readCopies, saveCopies, type Writer } from './rows';

export type WorkingSet = {
  load(entity: Entity, ids: readonly string[]): Promise<void>;
  find(entity: Entity, id: string): Promise<Copy | undefined>;
  put(entity: Entity, copy: Copy): void;
  /** Writes what was put since the last flush. */
  flush(): Promise<void>;
};

/**
 * The records that one transaction works on. Each statement is a trip to another thread, so a
 * record is read once, and a table's changes are written together.
 */
export function workingSet(writer: Writer): WorkingSet {
  const known = new Map<string, Copy | undefined>();
  const unsaved = new Map<Entity, Map<string, Copy>>();

  async function load(entity: Entity, ids: readonly string[]): Promise<void> {
    const unknown = ids.filter((id) => !known.has(entity + id));
    if (unknown.length === 0) return;
    const copies = await readCopies(writer.db, entity, unknown);
    for (const id of unknown) known.set(entity + id, undefined);
    for (const copy of copies) known.set(entity + copy.id, copy);
  }

  return {
    load,
    async find(entity, id) {
      await load(entity, [id]);
      return known.get(entity + id);
    },
    put(entity, copy) {
      known.set(entity + copy.id, copy);
      unsaved.set(entity, (unsaved.get(entity) ?? new Map()).set(copy.id, copy));
    },
    async flush() {
      for (const [entity, copies] of unsaved)
        await saveCopies(writer, entity, [...copies.values()]);
      unsaved.clear();
    },
  };
}
