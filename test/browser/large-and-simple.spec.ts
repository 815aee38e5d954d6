import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { FLOOR, ownerScreens, READERS, setScene } from '@/test/support/ownerScreens';
import { expect, setSignal, shown, tap, test, wake } from './support/fixtures';
import { measure } from './support/measure';
import { chooseFromGallery } from './support/media';

/** The narrowest phone, and so tall that a list draws all of its rows. */
const viewport = { width: 320, height: 7000 };

const zoomText = (page: Page, zoom: number) =>
  page.evaluate((size) => (document.documentElement.style.fontSize = size), `${zoom * 100}%`);

async function audit(page: Page, name: string) {
  // A sheet becomes a dialog once it has faded in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  for (const zoom of [2, 1]) {
    await zoomText(page, zoom);
    // A list takes a few frames to lay its rows out again.
    const faults = () => page.evaluate(measure, { floor: FLOOR, zoom });
    await expect.soft
      .poll(faults, { message: `${name} at ${zoom * 100}%`, timeout: 3000 })
      .toEqual([]);
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const broken = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(broken, `${name} by axe`).toEqual([]);
}

for (const [locale, words] of [
  ['en-US', en],
  ['es-CO', es],
] as const) {
  for (const reader of READERS) {
    test(`large and simple: every screen of the ${reader}, in ${locale}`, async ({
      world,
      open,
    }) => {
      test.setTimeout(400_000);
      const { people, pathOf } = await setScene(world);
      const page = await open(people[reader], {
        locale,
        viewport,
        // The voice assistant adds a button to every screen.
        prepare: (page) =>
          page.addInitScript(() =>
            localStorage.setItem('preferences', '{"state":{"voiceAssistant":true},"version":0}'),
          ),
      });
      const sees = (text: string) =>
        expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

      for (const screen of ownerScreens(words).filter((each) => each.reader === reader)) {
        await page.goto(pathOf(screen));
        await sees(screen.shows);
        await audit(page, screen.route);
        if (!screen.tap) continue;
        await page
          .getByRole('button', { name: new RegExp(`^${screen.tap}`) })
          .first()
          .click();
        await sees(screen.then!);
        await audit(page, `${screen.route} after ${screen.tap}`);
      }
    });
  }

  test(`large and simple: when things go wrong, in ${locale}`, async ({ world, open }) => {
    const { people } = await setScene(world);
    const page = await open(people.owner, { locale, viewport });
    const done = page.getByRole('button', { name: `${words.answers.done}:` }).first();
    await expect(done).toBeVisible();

    await setSignal(page, false);
    await expect(shown(page, words.shell.offlineShort)).toBeVisible();
    await done.click();
    await audit(page, 'offline');

    await setSignal(page, true);
    await expect(shown(page, words.shell.offlineShort)).toBeHidden();
    await page.route('**/sync', (route) => {
      const refusal = { status: 403, problem: { code: 'notAllowed' } };
      const results = route
        .request()
        .postDataJSON()
        .changes.map(({ id }) => ({ id, ...refusal }));
      return route.fulfill({ json: { results, mark: '' } });
    });
    await tap(page, words.tabs.toBuy, 'tab');
    await tap(page, words.buying.share);
    await expect(page.getByRole('button', { name: words.common.close })).toBeVisible();
    await audit(page, 'a toast');

    await tap(page, `${words.buying.bought}: Urea`);
    await expect(page.getByRole('button', { name: `${words.common.undo}: Urea` })).toBeVisible();
    await page.goto('/sync-status');
    await expect(shown(page, words.problems.notAllowed)).toBeVisible();
    await audit(page, 'a refused change');
    await tap(page, words.common.discard);
    await audit(page, 'the question before discarding');
    await tap(page, words.common.notNow);

    await world.server.call('POST', '/auth/logout', people.owner, {});
    await wake(page);
    await expect(shown(page, words.shell.signInNeeded)).toBeVisible();
    await audit(page, 'an ended session');
  });

  test(`large and simple: a photo's tags and note, in ${locale}`, async ({ world, open }) => {
    const { owner, farm } = await world.pair();
    const page = await open(owner, { locale, viewport, path: `/farm/${farm.id}/add-photo` });
    await chooseFromGallery(page, undefined, words.photos.gallery);
    await tap(page, words.photos.tag.disease, 'checkbox');
    await audit(page, 'the photo form');
  });
}
