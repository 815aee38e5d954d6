import { joinDiagnosis } from '@/core/dictation/sort';
import { deriveId } from '@/core/ids';
import type { DraftRow } from '@/core/records/draft';
import type { Task, Visit } from '@/core/records/entities';
import type { Database } from '@/db/schema';
import { readSubject } from '@/features/dictation/reads';
import { readPlace } from '@/features/places/reads';
import { textsOf } from './rows';

/** A visit's rows as they stand before any edit in Review. */
type Standing = {
  rows: DraftRow[];
  /** Tasks that have an answer, and so cannot be changed here. */
  answers: Record<string, Task['status']>;
  bought: string[];
};

/** The draft holds the confirmed lines and any dictated since, unless another phone replaced it. */
function linesMissingFrom(rows: DraftRow[], visit: Visit): DraftRow[] {
  const confirmed = { diagnosis: [visit.diagnosis], recommendations: visit.recommendations };
  return (['diagnosis', 'recommendations'] as const).flatMap((section) => {
    const texts = textsOf(rows, section);
    const held = section === 'diagnosis' ? [joinDiagnosis(texts)] : texts;
    return confirmed[section]
      .filter((text) => !held.some((each) => each.startsWith(text)))
      .map((text, index) => {
        const id = deriveId(visit.id, `${section}:${index}`);
        return { id, section, text, source: null, doubts: [] };
      });
  });
}

/**
 * Until it is confirmed, a visit is its draft. After that its purchases and tasks lead their own
 * lives, so each record takes the place of the row that made it.
 */
export async function readStanding(db: Database, visit: Visit): Promise<Standing> {
  const drafted = visit.draft?.rows ?? [];
  if (visit.status !== 'done') return { rows: drafted, answers: {}, bought: [] };

  const items = await db
    .selectFrom('purchaseItem')
    .select(['id', 'deletedAt', 'product', 'quantity', 'unit', 'boughtAt'])
    .where('visitId', '=', visit.id)
    .orderBy('position')
    .execute();
  const tasks = await db
    .selectFrom('task')
    .select(['id', 'deletedAt', 'title', 'dueDate', 'recurrence', 'status'])
    .where('visitId', '=', visit.id)
    .where('previousId', 'is', null)
    .orderBy('dueDate')
    .execute();
  const records = [
    ...items.map(({ boughtAt, ...item }) => ({ ...item, section: 'purchases' as const })),
    ...tasks.map(({ status, ...task }) => ({ ...task, section: 'reminders' as const })),
  ];

  const rows = new Map(
    [...linesMissingFrom(drafted, visit), ...drafted].map((row) => [row.id, row]),
  );
  for (const { deletedAt, ...record } of records) {
    const source = rows.get(record.id)?.source ?? null;
    if (deletedAt) rows.delete(record.id);
    else rows.set(record.id, { ...record, source, doubts: [] });
  }
  const answered = tasks.filter(({ status }) => status !== 'open');
  return {
    rows: [...rows.values()],
    answers: Object.fromEntries(answered.map(({ id, status }) => [id, status])),
    bought: items.flatMap(({ id, boughtAt }) => (boughtAt ? id : [])),
  };
}

export type Reviewed = Standing & {
  /** The version of the visit that the rows were read from. */
  visit: Visit;
  /** Land over which a rate can be totalled. */
  areas: { name: string; hectares: number }[];
};

export async function readReviewed(db: Database, visitId: string): Promise<Reviewed | null> {
  const { visit, farm } = (await readSubject(db, visitId)) ?? {};
  if (!visit) return null;
  const [place, standing] = await Promise.all([
    readPlace(db, visit.placeId),
    readStanding(db, visit),
  ]);
  const areas = [place, farm].flatMap((land) =>
    land?.hectares ? { name: land.name, hectares: land.hectares } : [],
  );
  return { visit, areas, ...standing };
}
