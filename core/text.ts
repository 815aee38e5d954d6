/** The form in which text is compared and searched: no case, no accents, single spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
