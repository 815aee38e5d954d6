import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import { resolve } from 'node:path';
import type { SignedIn } from '@/core/accounts';
import { startWorld, type World } from '@/test/support/world';
import { signedInStorage } from './storage';

export { expect } from '@playwright/test';

type Opening = BrowserContextOptions & {
  path?: string;
  /** Runs before the app loads, to script the recogniser or set the clock. */
  prepare?(page: Page): Promise<unknown>;
};

type Fixtures = {
  /** The real server with the web build, and other people's phones. Each test has its own. */
  world: World;
  /** Opens the app in a browser of its own: a fresh install, or signed in as someone. */
  open(as?: SignedIn | null, options?: Opening): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  async world({}, provide) {
    const world = await startWorld({ webRoot: resolve('dist/web') });
    await provide(world);
    await world.stop();
  },

  async open({ browser, world }, provide) {
    const pages: Page[] = [];
    const uncaught: Error[] = [];
    await provide(async (as, { path = '/', prepare, ...options } = {}) => {
      const storageState = as ? signedInStorage(world.url, as) : undefined;
      const page = await browser.newPage({ baseURL: world.url, storageState, ...options });
      pages.push(page);
      page.on('pageerror', (error) => uncaught.push(error));
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    if (uncaught[0]) throw uncaught[0];
  },
});

export const tap = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
) => page.getByRole(role, { name, exact: true }).click();

export const fill = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

/** Text on the screen in front. Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden=true] *)'));

/** Brings the app to the front, which starts a sync. */
export const wake = (page: Page) => page.evaluate(() => dispatchEvent(new Event('online')));

/** Airplane mode. The app's own files still load, as they do from a phone's storage. */
export async function setSignal(page: Page, on: boolean) {
  if (on) await page.unrouteAll();
  else {
    await page.route('**/*', (route) =>
      route.request().resourceType() === 'xhr'
        ? route.abort('internetdisconnected')
        : route.continue(),
    );
  }
  await wake(page);
}
