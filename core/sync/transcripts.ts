import type { Basis } from './protocol';

/** FNV-1a. It only has to tell two versions of one text apart. */
function digest(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return `${text.length}:${hash >>> 0}`;
}

export function basisOf(before: string, after: string): Basis {
  let kept = 0;
  while (kept < before.length && before[kept] === after[kept]) kept++;
  // A correction in the middle of a word counts from the start of that word.
  if (kept < before.length) while (kept > 0 && /\S/.test(before.charAt(kept - 1))) kept--;
  return { digest: digest(before), kept };
}

export const startedFrom = (stored: string, basis: Basis): boolean =>
  digest(stored) === basis.digest;

/** Another phone dictated meanwhile, so this one's new words go after the other's. */
export function keepBoth(stored: string, sent: string, { kept }: Basis): string {
  const added = sent.slice(kept).trim();
  return stored.includes(added, Math.min(kept, stored.length - added.length))
    ? stored
    : `${stored}\n${added}`;
}
