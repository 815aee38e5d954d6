/** The form in which text is compared and searched: no case or accents, plain spaces and apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A word such as "pH" is left as it is. */
export const capitalize = (text: string): string =>
  /^.[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);

/** Speech comes with no capitals. The point of an initial, as in "P. infestans", ends no sentence. */
export const capitalizeSentences = (text: string): string =>
  capitalize(text).replace(
    /(\S\S[.!?]\s+)(?=(..?))./g,
    (_, end: string, start: string) => end + capitalize(start).charAt(0),
  );

/** The start of a text on one line, cut between words where it is longer than `length`. */
export function shorten(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= length) return line;
  const space = line.lastIndexOf(' ', length);
  // Half an emoji cannot go into a link.
  return `${line.slice(0, space > 0 ? space : length).replace(/[,.;:\ud800-\udbff]$/, '')}…`;
}
