import { sql } from 'kysely';
import type { Action } from '@/db/action';
import { NOTES_PREFIX } from '@/features/dictation/scratchKeys';

/** No read passes a deleted farm, so only what takes room or waits to be sent is removed with it. */
export async function deleteFarm(action: Action, id: string): Promise<void> {
  const photos = await action.query((db) =>
    db.selectFrom('photo').select('id').where('farmId', '=', id).execute(),
  );
  for (const photo of photos) await action.remove('photo', photo.id);
  await action.dropUploads(id);

  // A key ends with the id of its record. Unsaved words stay, and Route offers them.
  const records = (['visit', 'task', 'plot', 'storehouse'] as const).map(
    (table) => sql`union all select id from ${sql.table(table)} where farmId = ${id}`,
  );
  const unfinished = await action.query((db) =>
    db
      .selectFrom('scratch')
      .select('key')
      .where(
        sql`substr(key, ${-id.length})`,
        'in',
        sql`(select ${id} ${sql.join(records, sql` `)})`,
      )
      .where('key', 'not like', `${NOTES_PREFIX}%`)
      .execute(),
  );
  for (const { key } of unfinished) await action.dropScratch(key);
  await action.remove('farm', id);
}
