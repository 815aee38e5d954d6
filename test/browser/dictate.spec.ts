import { plusDays } from '@/core/days';
import type { Person } from '@/test/support/world';
import { expect, fill, shown, tap, test } from './support/fixtures';
import { dictate, endSession, removeRecogniser, say, scriptRecogniser } from './support/recogniser';
import { dayAfter, plannedVisit, rowsIn, today } from './support/visits';

const prepare = scriptRecogniser;
const visitsOf = async (person: Person) =>
  (await person.db()).selectFrom('visit').selectAll().execute();

test('an unplanned visit outlives a pause and a crash, and is made only at Stop', async ({
  world,
  open,
}) => {
  const { adviser } = await world.pair();
  const page = await open(adviser, { prepare });
  await tap(page, 'Dictate');
  await page.getByRole('searchbox').fill('hill');
  await tap(page, /Hill Farm/);
  await say(page, 'diagnosis leaf rust');
  await endSession(page);
  await say(page, 'buy 2 liters fungicide', { final: false });
  await expect(page.getByTestId('said-diagnosis')).toContainText('leaf rust');
  await expect(page.getByTestId('said-purchases')).toContainText('2 liters fungicide');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');

  await page.goto('/');
  expect(await visitsOf(adviser)).toEqual([]);
  await tap(page, /Dictation not finished/);
  await tap(page, 'Continue recording');
  await say(page, 'remind in 3 days prune');
  await tap(page, 'Stop');
  await expect(rowsIn(page, 'reminders')).toHaveCount(1);
  const transcript = 'diagnosis leaf rust\nbuy 2 liters fungicide\nremind in 3 days prune';
  await expect.poll(() => visitsOf(adviser)).toMatchObject([{ transcript, scheduledFor: today() }]);

  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /Ready to review/ })).toBeVisible();
});

test('backing out leaves nothing behind, and frees the microphone', async ({ world, open }) => {
  const { adviser } = await world.pair();
  const page = await open(adviser, { prepare });
  await tap(page, 'Dictate');
  await tap(page, /Hill Farm/);
  await expect(shown(page, 'Listening')).toBeVisible();
  await tap(page, 'Back');
  await page.waitForFunction(() => !window.scriptedSpeech);
  await expect(page.getByRole('button', { name: 'Dictate', exact: true })).toBeVisible();
  await expect(shown(page, 'Hill Farm')).toHaveCount(0);
  expect(await visitsOf(adviser)).toEqual([]);
});

for (const [name, setUp, explanation] of [
  [
    'a denied microphone',
    (page) => scriptRecogniser(page, { denied: true }),
    /microphone is turned off/,
  ],
  ['a browser with no recogniser', removeRecogniser, /no speech recognition here/],
] satisfies [string, typeof removeRecogniser, RegExp][]) {
  test(`${name} is explained, and the visit is typed in Visit Review`, async ({ world, open }) => {
    const { adviser } = await world.pair();
    const page = await open(adviser, { path: '/dictate', prepare: setUp });
    await tap(page, /Hill Farm/);
    await expect(shown(page, explanation)).toBeVisible();
    await tap(page, 'Type instead');
    await expect(page.getByRole('heading', { name: 'Visit Review' })).toBeVisible();
    await fill(page, 'Visit notes', 'Diagnosis leaf rust. Buy 3 bags urea');
    await tap(page, 'Save and sort');
    await expect(rowsIn(page, 'purchases')).toContainText([/Urea.*3 bags/]);
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
}

test('a language that fails mid-visit is explained, and typing goes on from the text', async ({
  world,
  open,
}) => {
  const { adviser, visit } = await plannedVisit(world);
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare });
  await tap(page, 'Record');
  await say(page, 'diagnosis leaf rust', { final: false });
  await endSession(page, 'language-not-supported');
  await expect(shown(page, /not available in this language/)).toBeVisible();
  await tap(page, 'Type instead');
  await expect(page.getByRole('textbox')).toHaveValue('diagnosis leaf rust');
});

test('a visit planned for later counts its reminders from today', async ({ world, open }) => {
  const { adviser, visit } = await plannedVisit(world, plusDays(today(), 4));
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare });
  await expect(shown(page, /It becomes today’s visit/)).toBeVisible();
  await dictate(page, 'remind in 15 days fumigate');
  await expect(rowsIn(page, 'reminders')).toContainText([dayAfter(15)]);
});

test('a visit written up late can keep its day', async ({ world, open }) => {
  const { adviser, visit } = await plannedVisit(world, plusDays(today(), -1));
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare });
  await tap(page, 'Record');
  await say(page, 'remind in 15 days fumigate');
  await tap(page, 'Yesterday', 'radio');
  await tap(page, 'Stop');
  await expect(rowsIn(page, 'reminders')).toContainText([dayAfter(14)]);
});

test('the day chosen before any words is kept for typing', async ({ world, open }) => {
  const { adviser, visit } = await plannedVisit(world, plusDays(today(), -1));
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare });
  await tap(page, 'Yesterday', 'radio');
  await tap(page, 'Type instead');
  await expect(page.getByRole('heading', { name: 'Visit Review' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
});

test('a visit is dictated, reviewed and confirmed in Spanish', async ({ world, open }) => {
  const { adviser, visit } = await plannedVisit(world);
  const page = await open(adviser, { path: `/dictate/${visit.id}`, prepare, locale: 'es-CO' });
  await tap(page, 'Grabar');
  await say(page, 'diagnóstico roya comprar 2 litros de fungicida recordar en 15 días fumigar');
  expect(await page.evaluate(() => window.scriptedSpeech?.lang)).toBe('es-CO');
  await tap(page, 'Detener');
  await expect(rowsIn(page, 'purchases')).toContainText([/Fungicida.*2 litros/]);
  await expect(rowsIn(page, 'reminders')).toContainText(['Fumigar']);
  await tap(page, 'Confirmar');
  await expect.poll(() => visitsOf(adviser)).toMatchObject([{ status: 'done', language: 'es' }]);
});
