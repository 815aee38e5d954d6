import type { Tone } from '@/theme/scale';

export type Pin = { id: string; lat: number; lng: number; title: string; tone: Tone };

export type Size = { width: number; height: number };

export type Region = Record<'latitude' | 'longitude' | 'latitudeDelta' | 'longitudeDelta', number>;

export type PlottedPin = Pin & { x: number; y: number };

const KM_PER_DEGREE = 111.2;
/** About two kilometres: a lone farm is shown with its surroundings. */
const LEAST_SPAN = 0.02;
const MARGIN = 1.6;

function extent(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max((most - least) * MARGIN, LEAST_SPAN) };
}

/** The area that shows every pin, with room around them. */
export function regionAround(pins: readonly Pin[]): Region {
  const lat = extent(pins.map((pin) => pin.lat));
  const lng = extent(pins.map((pin) => pin.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: Math.min(lat.span, 180),
    longitudeDelta: Math.min(lng.span, 360),
  };
}

/** Places pins in a box, north up and at one scale in both directions. */
export function plotPins(
  pins: readonly Pin[],
  { width, height }: Size,
): { plotted: PlottedPin[]; pointsPerKm: number } {
  const region = regionAround(pins);
  // A degree of longitude shrinks towards the poles.
  const shrink = Math.cos((region.latitude * Math.PI) / 180);
  const zoom = Math.min(width / (region.longitudeDelta * shrink), height / region.latitudeDelta);
  const plotted = pins.map((pin) => ({
    ...pin,
    x: width / 2 + (pin.lng - region.longitude) * shrink * zoom,
    y: height / 2 - (pin.lat - region.latitude) * zoom,
  }));
  return { plotted, pointsPerKm: zoom / KM_PER_DEGREE };
}

/** The longest round distance (1, 2, 5, 10…) that is no more than `km`. */
export function roundDistance(km: number): number {
  const power = 10 ** Math.floor(Math.log10(km));
  return ([5, 2].find((step) => step * power <= km) ?? 1) * power;
}
