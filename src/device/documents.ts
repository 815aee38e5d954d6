import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DOCX_TYPE, type Paper } from '@/core/documents';

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const DOCX = { mimeType: DOCX_TYPE, UTI: 'org.openxmlformats.wordprocessingml.document' };

/** `name` has no extension. Android takes the margins from the HTML, and iOS only from here. */
export async function sharePdf(name: string, html: string, paper: Paper): Promise<void> {
  const { width, height, margin } = paper;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const file = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { ...PDF, dialogTitle: name });
}

export async function shareDocx(name: string, base64: string): Promise<void> {
  const file = new File(Paths.cache, `${name}.docx`);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { ...DOCX, dialogTitle: name });
}
