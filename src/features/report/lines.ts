const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Control characters, halves of a pair, and two non-characters. Word refuses a file with any. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

export const printable = (text: string): string => text.replace(UNPRINTABLE, ' ');

/** Someone's text as the lines that a document can hold. */
export const linesOf = (text: string): string[] => text.split(LINE_BREAK).map(printable);
