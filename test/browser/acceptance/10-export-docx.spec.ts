import { mondayOf, plusDays, toDay } from '@/core/days';
import { planVisit } from '@/features/visits/actions';
import { expect, setSignal, tap, test } from '../support/fixtures';
import { exportDocx } from '../support/media';

test("Acceptance check 10: the week's DOCX lists that week's visits", async ({ world, open }) => {
  const { adviser, owner, farm } = await world.pair();
  const second = await world.server.join(owner, adviser, 'River Farm');
  const monday = mondayOf(toDay(new Date()));
  await adviser.act(async (action) => {
    const words =
      'diagnosis leaf rust, recommend pruning, buy 2 liters fungicide, remind in 15 days fumigate';
    await world.recordVisit(action, { farmId: farm.id, day: monday, words });
    await world.recordVisit(action, {
      farmId: farm.id,
      day: plusDays(monday, -1),
      words: 'aphids',
    });
    await planVisit(action, { farmId: second.id, scheduledFor: plusDays(monday, 6) });
  });

  const page = await open(adviser);
  await tap(page, 'More', 'tab');
  await setSignal(page, false);
  await tap(page, /^Weekly Report/);
  const { name, paragraphs } = await exportDocx(page);

  expect(name).toBe(`Weekly Report ${monday} Ana Ruiz.docx`);
  expect(paragraphs).toEqual(
    expect.arrayContaining([
      ...['Hill Farm', 'Done', 'Leaf rust', 'Pruning', 'Fungicide', '2 liters', 'Fumigate'],
      ...['River Farm', 'Scheduled'],
    ]),
  );
  expect(paragraphs).not.toContain('Aphids');
});
