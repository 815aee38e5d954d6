import { createContext, useContext } from 'react';
import { COLORS } from './tokens';

export type Tone = 'brand' | 'good' | 'warn' | 'info' | 'quiet';

/** The colours that text and icons come in. */
export type Ink = Tone | 'plain' | 'inverse' | 'danger';

const inks = (shade: 'DEFAULT' | 'deep'): Record<Ink, string> => ({
  plain: COLORS.night,
  inverse: COLORS.paper,
  danger: COLORS.brand.deep,
  brand: COLORS.brand[shade],
  good: COLORS.good[shade],
  warn: COLORS.warn[shade],
  info: COLORS.info[shade],
  quiet: COLORS.quiet[shade],
});

/** The adviser's scale. */
export const REGULAR = {
  large: false,
  text: {
    huge: 'text-40 font-bold',
    title: 'text-24 font-bold',
    heading: 'text-20 font-semibold',
    strong: 'text-16 font-semibold',
    body: 'text-16',
    detail: 'text-14',
    tag: 'text-14 font-semibold',
    label: 'text-12 font-semibold uppercase tracking-wider',
  },
  target: 'min-h-12 min-w-12',
  icon: 20,
  gap: 'gap-3',
  ink: inks('DEFAULT'),
  fill: { brand: 'bg-brand active:bg-brand-pressed', good: 'bg-good active:bg-good-deep' },
};

export type Scale = typeof REGULAR;

/** The owner's scale: no text under 20 pt, no target under 64 pt, and 7:1 contrast. */
export const LARGE: Scale = {
  large: true,
  text: {
    huge: 'text-40 font-bold',
    title: 'text-28 font-bold',
    heading: 'text-24 font-semibold',
    strong: 'text-22 font-semibold',
    body: 'text-20',
    detail: 'text-20',
    tag: 'text-20 font-semibold',
    label: 'text-20 font-bold',
  },
  target: 'min-h-16 min-w-16',
  icon: 26,
  gap: 'gap-4',
  ink: inks('deep'),
  fill: { brand: 'bg-brand-pressed active:bg-brand-deep', good: 'bg-good-deep active:bg-night' },
};

export const TINTS: Record<Tone, string> = {
  brand: 'bg-brand-tint',
  good: 'bg-good-tint',
  warn: 'bg-warn-tint',
  info: 'bg-info-tint',
  quiet: 'bg-quiet-tint',
};

/** Large until the role is known: an owner must be able to read the sign-in screen. */
export const ScaleContext = createContext(LARGE);

export const useScale = (): Scale => useContext(ScaleContext);
