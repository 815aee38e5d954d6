import type { Client, Member } from './client';

export const TRANSCRIPT = 'diagnosis leaf rust, between us he never sprays, buy 2 liters fungicide';

/** Joins a farm and gives it one record of every kind. Gives their ids, by entity. */
export async function fillFarm(client: Client, owner: Member, adviser: Member) {
  const farmId = (await client.join(owner, adviser)).id;
  const add = (entity, fields) => client.save(adviser, entity, { farmId, ...fields });
  const visit = await add('visit', {
    scheduledFor: '2027-01-04',
    status: 'done',
    transcript: TRANSCRIPT,
    structuring: 'ready',
    draft: { rows: [], sortedLength: 0 },
    diagnosis: 'Leaf rust',
  });
  const purchase = { visitId: visit, product: 'fungicide', quantity: 2, unit: 'liter' };
  return {
    farm: farmId,
    plot: await add('plot', { name: 'North slope' }),
    storehouse: await add('storehouse', { name: 'Barn' }),
    visit,
    purchaseItem: await add('purchaseItem', purchase),
    task: await add('task', { visitId: visit, title: 'Fumigate', dueDate: '2027-01-19' }),
    photo: await client.upload(owner, farmId),
  };
}
