import type { TFunction } from 'i18next';
import type { Farm } from '@/core/records/entities';
import type { Format } from '@/locales/format';

/** "4.8133° N · 75.6961° W", or "Not set". */
export function positionText(
  { lat, lng }: Pick<Farm, 'lat' | 'lng'>,
  t: TFunction,
  format: Format,
): string {
  if (lat === null || lng === null) return t('common.notSet');
  return [
    t(lat < 0 ? 'farm.south' : 'farm.north', { degrees: format.number(Math.abs(lat)) }),
    t(lng < 0 ? 'farm.west' : 'farm.east', { degrees: format.number(Math.abs(lng)) }),
  ].join(' · ');
}
