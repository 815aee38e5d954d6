/** The look, written once. tailwind.config.js turns these into classes; LOOK.md explains them. */
export const COLORS = {
  page: '#f9fafb',
  paper: '#ffffff',
  line: '#e5e7eb',
  /** The edge of a field, which must stand out at 3:1. */
  edge: '#868d9a',
  night: '#111827',
  // Each `deep` shade has 7:1 contrast on its `tint`, on the page and on paper.
  brand: { DEFAULT: '#dd1c2e', pressed: '#a3131f', deep: '#8a101a', tint: '#fde3e5' },
  good: { DEFAULT: '#15803d', deep: '#14532d', tint: '#dcfce7' },
  warn: { DEFAULT: '#b45309', deep: '#78350f', tint: '#fef3c7' },
  info: { DEFAULT: '#1d4ed8', deep: '#1e3a8a', tint: '#dbeafe' },
  quiet: { DEFAULT: '#6b7280', deep: '#374151', tint: '#f3f4f6' },
} as const;

export const RADII = { field: '10px', tile: '12px', group: '16px', sheet: '28px' };

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48, 64];

/** Space is in points and type in rem, so that enlarged text does not enlarge the margins too. */
export const SPACING = {
  px: '1px',
  ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
};

const LINE_HEIGHTS = { 12: 16, 14: 20, 16: 24, 20: 28, 22: 30, 24: 32, 28: 36, 40: 48 };

/** `text-20` is 20 pt. */
export const TYPE = Object.fromEntries(
  Object.entries(LINE_HEIGHTS).map(([size, height]) => [
    size,
    [`${Number(size) / 16}rem`, `${height / 16}rem`],
  ]),
);

export const SHADOW = { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.05)' } as const;
