import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { docxParagraphs } from '@/test/support/documents';
import { picture } from '@/test/support/photos';
import { tap } from './fixtures';

/** Answers the browser's file dialog, on Add photo. */
export async function chooseFromGallery(page: Page, file?: Buffer, button = 'Gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  const buffer = file ?? (await picture(640, 480).jpeg().toBuffer());
  await chooser.setFiles({ name: 'leaf.jpg', mimeType: 'image/jpeg', buffer });
}

/** The size of each picture that the screen in front has drawn. */
export const drawnPictures = (page: Page) =>
  page
    .locator('img:visible:not([aria-hidden=true] *)')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );

export async function exportDocx(page: Page) {
  await tap(page, 'Word (DOCX)', 'radio');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export')]);
  const paragraphs = await docxParagraphs(await readFile(await download.path()));
  return { name: download.suggestedFilename(), paragraphs };
}

/** Gives the text of the page that reaches the print dialog. */
export async function exportPdf(page: Page) {
  const printed = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const watch = ({ target }: Event) => {
          const frame = (target as HTMLIFrameElement).contentWindow;
          frame?.addEventListener('beforeprint', () => resolve(frame.document.body.innerText));
        };
        document.addEventListener('load', watch, true);
      }),
  );
  await tap(page, 'PDF', 'radio');
  await tap(page, 'Export');
  return printed;
}
