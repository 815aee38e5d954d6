import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DOCX_TYPE, type Paper } from '@/core/documents';

const KINDS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  docx: { mimeType: DOCX_TYPE, UTI: 'org.openxmlformats.wordprocessingml.document' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** A file must outlive its share sheet, so exports stay until their account signs out. */
export function eraseExports(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/** `name` has no extension. */
async function shareFile(
  name: string,
  kind: keyof typeof KINDS,
  fill: (file: File) => unknown,
): Promise<void> {
  const folder = exportFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, `${name}.${kind}`);
  await fill(file);
  await shareAsync(file.uri, { ...KINDS[kind], dialogTitle: name });
}

/** Android takes the margins from the HTML, and iOS only from here. */
export async function sharePdf(name: string, html: string, paper: Paper): Promise<void> {
  const { width, height, margin } = paper;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  await shareFile(name, 'pdf', (file) => new File(uri).move(file, { overwrite: true }));
}

export const shareDocx = (name: string, base64: string): Promise<void> =>
  shareFile(name, 'docx', (file) => file.write(base64, { encoding: 'base64' }));

export const shareJson = (name: string, value: unknown): Promise<void> =>
  shareFile(name, 'json', (file) => file.write(JSON.stringify(value, null, 2)));
