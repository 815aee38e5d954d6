// Draws every icon in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { COLORS } from '@/theme/tokens';

/** `mark` is the share of the side that the mark takes. Without `corner` there is no ground. */
type Icon = { side: number; mark: number; corner?: number };

const ICONS: Record<string, Icon> = {
  icon: { side: 1024, mark: 0.72, corner: 0 },
  // Android masks this one and the splash, and promises only a circle of 61% in the middle.
  'adaptive-icon': { side: 1024, mark: 0.52 },
  'notification-icon': { side: 96, mark: 1 },
  logo: { side: 192, mark: 0.76, corner: 24 },
};

const mark = readFileSync('assets/mark.svg', 'utf8');

function draw({ side, mark: share, corner }: Icon): string {
  const [size, edge] = [100 * share, 50 * (1 - share)];
  const ground = `<rect width="100" height="100" rx="${corner}" fill="${COLORS.brand.DEFAULT}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">
    ${corner === undefined ? '' : ground}
    ${mark.replace('<svg', `<svg x="${edge}" y="${edge}" width="${size}" height="${size}"`)}
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  void sharp(Buffer.from(draw(icon)))
    .png({ compressionLevel: 9 })
    .toFile(`assets/${name}.png`);
}
