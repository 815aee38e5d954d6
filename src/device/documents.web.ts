import { DOCX_TYPE } from '@/core/documents';

let printFrame: HTMLIFrameElement | undefined;

/** Downloads belong to the browser. Only the last printed page is ours to remove. */
export const eraseExports = (): void => printFrame?.remove();

/** Opens the browser's print dialog, which can save a PDF. */
export async function sharePdf(name: string, html: string): Promise<void> {
  // Not every browser waits in `print`, so a frame stays until the next one replaces it.
  printFrame?.remove();
  const frame = (printFrame = document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Chrome names the file after the outer page.
  const { title } = document;
  document.title = name;
  frame.contentWindow?.print();
  document.title = title;
}

function download(fileName: string, address: string): void {
  const link = document.createElement('a');
  link.href = address;
  link.download = fileName;
  link.click();
}

export const shareDocx = async (name: string, base64: string): Promise<void> =>
  download(`${name}.docx`, `data:${DOCX_TYPE};base64,${base64}`);

export const shareJson = async (name: string, value: unknown): Promise<void> =>
  download(`${name}.json`, URL.createObjectURL(new Blob([JSON.stringify(value, null, 2)])));
