import type { DraftRow, RowOf } from '@/core/records/draft';

/** A draft's row as Review holds it: the quantity is text, since it may be half typed. */
export type Row =
  | Exclude<DraftRow, { section: 'purchases' }>
  | (Omit<RowOf<'purchases'>, 'quantity'> & { quantity: string });

export type RowIn<S extends Row['section']> = Extract<Row, { section: S }>;

export type RowChange = Partial<
  Omit<RowIn<'diagnosis'>, 'section'> &
    Omit<RowIn<'purchases'>, 'section'> &
    Omit<RowIn<'reminders'>, 'section'>
>;

/**
 * What the adviser has done in Review, as a layer over the visit's rows. Rows can arrive or
 * change beneath it, from more dictation or from a sync, and no edit is touched.
 */
export type Edits = {
  added: Row[];
  changed: Record<string, RowChange>;
  removed: string[];
};

export const NO_EDITS: Edits = { added: [], changed: {}, removed: [] };

/** Rows that are `fixed` stand as they are, whatever was done to them before they became so. */
export function applyEdits(
  rows: readonly Row[],
  { added, changed, removed }: Edits,
  fixed: Record<string, unknown> = {},
): Row[] {
  const gone = new Set(removed);
  return [...rows, ...added].flatMap((row) => {
    if (fixed[row.id]) return row;
    if (gone.has(row.id)) return [];
    return changed[row.id] ? { ...row, ...changed[row.id] } : row;
  });
}

export const addRows = (edits: Edits, rows: Row[]): Edits => ({
  ...edits,
  added: [...edits.added, ...rows],
});

export const changeRow = (edits: Edits, id: string, change: RowChange): Edits => ({
  ...edits,
  changed: { ...edits.changed, [id]: { ...edits.changed[id], ...change } },
});

export const removeRow = (edits: Edits, id: string): Edits => ({
  ...edits,
  removed: [...edits.removed, id],
});

export const restoreRow = (edits: Edits, id: string): Edits => ({
  ...edits,
  removed: edits.removed.filter((each) => each !== id),
});

/** Takes back rows that were added, leaving no trace of them. */
export const withdrawRows = (edits: Edits, ids: string[]): Edits => ({
  ...edits,
  added: edits.added.filter(({ id }) => !ids.includes(id)),
  changed: Object.fromEntries(Object.entries(edits.changed).filter(([id]) => !ids.includes(id))),
  removed: edits.removed.filter((id) => !ids.includes(id)),
});

export const hasEdits = ({ added, changed, removed }: Edits): boolean =>
  added.length + removed.length + Object.keys(changed).length > 0;
