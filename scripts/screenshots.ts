// `npm run build:screenshots`: takes the pictures in docs/images from the demo.
import { chromium, type Page } from '@playwright/test';
import { resolve } from 'node:path';
import sharp from 'sharp';
import type { SignedIn } from '@/core/accounts';
import { tap } from '@/test/browser/support/fixtures';
import { say, scriptRecogniser } from '@/test/browser/support/recogniser';
import { signedInStorage } from '@/test/browser/support/storage';
import { startWorld } from '@/test/support/world';
import config from '../playwright.config';
import { playStory } from './demo/story';

const SPOKEN = `the calves are coughing and two have a fever I recommend moving them to the dry pen
  buy 2 bottles of oxytetracycline remind him in 3 days to take their temperature`;

async function picture(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1_000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}

async function tourAsOwner(page: Page): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await picture(page, 'owner-month');
  await tap(page, 'To buy', 'tab');
  await picture(page, 'owner-to-buy');
  await tap(page, 'Show at the shop');
  await picture(page, 'owner-shop');
  await tap(page, 'Back');
  await tap(page, 'My Farm', 'tab');
  await picture(page, 'owner-my-farm');
  await tap(page, /^Visits/);
  await picture(page, 'owner-visits');
  await tap(page, /Leaf rust/);
  await picture(page, 'owner-visit');
}

async function tourAsAdviser(page: Page): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await picture(page, 'adviser-route');
  await tap(page, 'Clients', 'tab');
  await tap(page, /^River Meadow/);
  await picture(page, 'adviser-farm');
  await tap(page, 'Dictate');
  await tap(page, 'Record');
  await say(page, SPOKEN.replace(/\s+/g, ' '));
  await picture(page, 'adviser-dictate');
  await tap(page, 'Stop');
  await page.getByRole('button', { name: 'Confirm' }).waitFor();
  await picture(page, 'adviser-review');
}

async function main(): Promise<void> {
  const world = await startWorld({ webRoot: resolve('dist/web') });
  const { launchOptions, viewport, locale } = config.use!;
  const browser = await chromium.launch(launchOptions);
  async function open(as: SignedIn): Promise<Page> {
    const storageState = signedInStorage(world.url, as);
    const page = await browser.newPage({ viewport, locale, storageState, deviceScaleFactor: 2 });
    // tsx wraps functions in this helper, those sent to the page too.
    await page.addInitScript('window.__name = (fn) => fn');
    await scriptRecogniser(page);
    await page.goto(world.url);
    return page;
  }
  try {
    const { adviser, owner } = await playStory(world);
    await tourAsOwner(await open(owner));
    await tourAsAdviser(await open(adviser));
  } finally {
    await browser.close();
    await world.stop();
  }
}

void main();
