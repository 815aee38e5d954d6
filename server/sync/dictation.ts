import { toInstant, type Instant } from '@/core/days';
import { extendDraft } from '@/core/dictation/draft';
import { draft as draftSchema, type Draft } from '@/core/records/draft';
import type { Visit } from '@/core/records/entities';
import { later, merge, overwrite, stampOf } from '@/core/sync/merge';
import type { Basis, Copy, Fields } from '@/core/sync/protocol';
import { keepBoth, startedFrom } from '@/core/sync/transcripts';
import { validFields } from '@/core/sync/validate';

const sortedLength = ({ draft }: Fields): number => (draft as Visit['draft'])?.sortedLength ?? 0;

/** A phone that sorts more words may not have heard of the Confirm, whose rows must stand. */
function overConfirmed({ status, draft: stored }: Visit, sent: Draft | null): Draft | null {
  if (status !== 'done' || !stored || !sent?.unconfirmed) return sent;
  if (sent.sortedLength <= stored.sortedLength) return stored;
  const added = sent.rows.filter(({ source }) => source && source.start >= stored.sortedLength);
  return { ...sent, rows: [...stored.rows, ...added] };
}

/** Like `merge`, but when two phones dictate one visit, no words are lost or left unsorted. */
export function mergeVisit(visit: Copy, fields: Fields, stamp: Instant, basis?: Basis): Copy {
  if (!basis || visit.deletedAt) return merge(visit, fields, stamp);
  const stored = String(visit.transcript);
  const { transcript: sent, draft, ...others } = fields as Partial<Visit>;
  const isConcurrent = !startedFrom(stored, basis);
  const transcript =
    sent === undefined ? stored : isConcurrent ? keepBoth(stored, sent, basis) : sent;

  // A draft points into its transcript, so one made for other words would sort the rest wrongly.
  const fits =
    sent === undefined
      ? startedFrom(stored.slice(0, basis.kept), basis)
      : transcript.startsWith(sent);
  const sorted = fits && draft !== undefined && { draft: overConfirmed(visit as Visit, draft) };
  let merged = merge(visit, { ...others, ...sorted }, stamp);

  if (transcript !== stored) {
    // Strictly later, so that this version also wins when phones send back theirs after a restore.
    const after = toInstant(Date.parse(stampOf(visit, 'transcript')) + 1);
    merged = overwrite(merged, validFields('visit', { transcript }), later(stamp, after));
  }
  const isUnsorted =
    sortedLength(merged) < transcript.length && (isConcurrent || others.structuring === 'pending');
  return isUnsorted ? overwrite(merged, { structuring: 'pending' }, stamp) : merged;
}

/** The write bears the transcript's stamp, so that any person's edit beats it. */
export function sortVisit(visit: Copy, onFault: (error: unknown) => void): Copy {
  if (visit.deletedAt || visit.structuring === 'ready') return visit;
  const stamp = stampOf(visit, 'transcript');
  try {
    const draft = draftSchema.parse(extendDraft((visit as Visit).draft, visit as Visit));
    return overwrite(visit, { draft, structuring: 'ready' }, stamp);
  } catch (error) {
    onFault(error);
    return overwrite(visit, { structuring: 'failed' }, stamp);
  }
}
