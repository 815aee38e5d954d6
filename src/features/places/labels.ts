import type { TFunction } from 'i18next';
import type { PillLook } from '@/components/Pill';
import type { Format } from '@/locales/format';
import type { Place, PlaceKind } from './reads';

export const PLACE_LOOKS: Record<PlaceKind, PillLook> = {
  plot: { icon: 'grid', tone: 'good' },
  storehouse: { icon: 'cube', tone: 'warn' },
};

/** "Hill Farm, North block", or the farm alone. */
export const siteText = ({
  farmName,
  placeName,
}: {
  farmName: string;
  placeName: string | null;
}): string => (placeName ? `${farmName}, ${placeName}` : farmName);

/** "Coffee · 2.5 ha" for a plot, and its notes for a storehouse. */
export function placeDetails(
  { crop, hectares, notes }: Place,
  t: TFunction,
  format: Format,
): string {
  const size = hectares !== null && t('farm.ha', { amount: format.number(hectares) });
  return [crop, size, notes].filter(Boolean).join(' · ');
}
