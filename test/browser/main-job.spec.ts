import type { Page } from '@playwright/test';
import { expect, fill, setSignal, shown, tap, test, wake } from './support/fixtures';
import { say, scriptRecogniser } from './support/recogniser';
import { rowsIn } from './support/visits';

async function signUp(page: Page, role: string, name: string, phone: string) {
  await tap(page, 'Create account');
  await fill(page, 'Name', name);
  await fill(page, 'Email', `${name.replace(' ', '.')}@example.com`);
  await fill(page, 'Password', 'a long walk home');
  await fill(page, 'Phone', phone);
  await tap(page, new RegExp(`^${role}`), 'radio');
  await tap(page, 'Create account');
}

/** Restarts the app on Settings, reads the pending count, and restarts it on its first tab. */
async function expectPending(page: Page, count: string) {
  await page.goto('/settings');
  await expect(shown(page, RegExp(count))).toBeVisible();
  await expect(page.getByRole('button', { name: /Sign out/ })).toBeVisible();
  await page.goto('/');
}

/** Syncs until the other phone's work has arrived. */
const arrives = (page: Page, text: string | RegExp) =>
  expect(async () => {
    await wake(page);
    await expect(shown(page, text).first()).toBeVisible({ timeout: 1_000 });
  }).toPass();

test('an adviser dictates a visit, and the owner sees what to do and buy', async ({ open }) => {
  test.slow();
  const adviser = await open(null, { prepare: scriptRecogniser });
  const owner = await open(null);

  await test.step('the owner joins with the adviser’s code', async () => {
    await signUp(adviser, 'Adviser', 'Ana Ruiz', '202 555 0143');
    await tap(adviser, 'My Code');
    const code = await shown(adviser, /^[A-Z2-9]{6}$/).innerText();
    await tap(adviser, 'Back');

    await signUp(owner, 'Farm owner', 'Tom Hale', '202 555 0178');
    await owner.getByRole('textbox', { name: /code/i }).fill(code);
    await fill(owner, 'Farm name', 'Hill Farm');
    await tap(owner, 'Join');
    await expect(shown(owner, 'Ana Ruiz')).toBeVisible();

    await tap(adviser, 'Clients', 'tab');
    await arrives(adviser, 'Hill Farm');
    await tap(adviser, 'Route', 'tab');
  });

  await test.step('with no signal, the adviser plans, dictates, edits and confirms', async () => {
    await setSignal(adviser, false);
    await tap(adviser, 'New visit');
    await tap(adviser, /^Farm:/);
    await tap(adviser, /Hill Farm/);
    await tap(adviser, 'Save');

    await tap(adviser, 'Dictate at Hill Farm');
    await tap(adviser, 'Record');
    await say(adviser, 'diagnosis leaf rust I recommend pruning the shade trees');
    await say(adviser, 'buy 2 liters fungicide');
    await say(adviser, 'remind today to fumigate remind today to clear the drains');
    await expect(adviser.getByTestId('said-purchases')).toContainText('2 liters fungicide');
    await tap(adviser, 'Stop');
    await tap(adviser, 'Sort now');
    await tap(adviser, /^Fungicide/);
    await fill(adviser, 'Quantity', '2,5');
    await tap(adviser, 'Done');

    await expectPending(adviser, '1 change pending');
    await tap(adviser, /Ready to review/);
    await expect(rowsIn(adviser, 'purchases')).toContainText(['2.5 liters']);
    await tap(adviser, 'Confirm');
    await expect(shown(adviser, 'Visit confirmed')).toBeVisible();
    await expectPending(adviser, '4 changes pending');
    await setSignal(adviser, true);
  });

  await test.step('with no signal, the owner answers and reads the visit', async () => {
    await tap(owner, 'This Month', 'tab');
    await arrives(owner, 'Fumigate');
    await setSignal(owner, false);
    await tap(owner, 'Done: Fumigate');
    await tap(owner, "Couldn't: Clear the drains");
    await fill(owner, 'Reason (optional)', 'The ditch is flooded');
    await tap(owner, 'Save');
    await expect(shown(owner, 'Reason: The ditch is flooded')).toBeVisible();
    await expectPending(owner, '2 changes pending');

    await tap(owner, 'My Farm', 'tab');
    await tap(owner, /^Visits/);
    await tap(owner, /leaf rust/i);
    for (const line of [/^leaf rust$/i, /^pruning the shade trees$/i, /2\.5 liters/]) {
      await expect(shown(owner, line)).toBeVisible();
    }
    await setSignal(owner, true);
  });

  await test.step('the adviser sees the answers', async () => {
    await tap(adviser, 'Tasks', 'tab');
    await tap(adviser, /^Couldn't/, 'radio');
    await arrives(adviser, /The ditch is flooded/);
    await tap(adviser, /^Done/, 'radio');
    await expect(shown(adviser, /^fumigate$/i)).toBeVisible();
  });

  await test.step('the owner calls the adviser with one tap', async () => {
    await owner.goto('/my-farm');
    const devtools = await owner.context().newCDPSession(owner);
    await devtools.send('Page.enable');
    const dialled = new Promise((done) => devtools.on('Page.frameRequestedNavigation', done));
    await tap(owner, 'Call Ana Ruiz');
    expect(await dialled).toMatchObject({ url: 'tel:+12025550143' });
  });
});
