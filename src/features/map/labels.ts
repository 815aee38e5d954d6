import { shorten } from '@/core/text';
import type { PlottedPin, Size } from './geometry';

const PIN = { width: 22, height: 28 };
export const LABEL_SIZE = 12;

const LETTER_WIDTH = 6.8;
const MOST_LETTERS = 16;

type Box = Size & { left: number; top: number };

/** `x` is the middle of the text, and `y` its baseline. */
export type Label = { id: string; text: string; x: number; y: number };

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

/** A name under each pin, except where it would cover another pin or name. */
export function placeLabels(pins: readonly PlottedPin[], frameWidth: number): Label[] {
  const taken: Box[] = pins.map(({ x, y }) => ({
    ...PIN,
    left: x - PIN.width / 2,
    top: y - PIN.height,
  }));
  return pins.flatMap(({ id, title, x, y }) => {
    const text = shorten(title, MOST_LETTERS);
    const width = text.length * LETTER_WIDTH;
    const left = Math.max(4, Math.min(x - width / 2, frameWidth - width - 4));
    const box = { left, top: y + 1, width, height: LABEL_SIZE + 2 };
    if (taken.some((other) => overlap(box, other))) return [];
    taken.push(box);
    return { id, text, x: left + width / 2, y: box.top + LABEL_SIZE };
  });
}
