export const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** In points. */
export type Paper = { width: number; height: number; margin: number };

const A4 = { width: 595, height: 842, margin: 54 };
const LETTER = { width: 612, height: 792, margin: 54 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The paper that a country's printers hold. */
export const paperIn = (region = ''): Paper => (LETTER_REGIONS.includes(region) ? LETTER : A4);
