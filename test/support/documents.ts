import JSZip from 'jszip';

export const AWKWARD_PRODUCT = 'Urea "46%" & <K>, ñ\nsecond line';

const ENTITIES = { quot: '"', apos: "'", lt: '<', gt: '>', amp: '&' } as Record<string, string>;

/** The text of each paragraph and table cell of a DOCX file. */
export async function docxParagraphs(file: Uint8Array) {
  const zip = await JSZip.loadAsync(file);
  const xml = await zip.file('word/document.xml')!.async('string');
  return xml.split('</w:p>').map((paragraph) =>
    paragraph
      .replaceAll('<w:br/>', '\n')
      .replace(/<[^>]*>/g, '')
      .replace(/&(\w+);/g, (_, name) => ENTITIES[name]!),
  );
}
