import { plotPins, roundDistance } from './geometry';
import { placeLabels } from './labels';

const FRAME = { width: 320, height: 180 };
const pin = (id: string, lat: number, lng: number) => ({
  id,
  title: id,
  lat,
  lng,
  tone: 'info' as const,
});

test('a lone pin is in the middle', () => {
  expect(plotPins([pin('a', -36.8, 174.7)], FRAME).plotted).toMatchObject([{ x: 160, y: 90 }]);
});

test('north is up, and a kilometre is as long across as down', () => {
  // At 60° north, a degree of longitude is half a degree of latitude.
  const { plotted, pointsPerKm } = plotPins([pin('a', 59.5, 10), pin('b', 60.5, 12)], FRAME);
  const [a, b] = plotted;
  expect((b!.x - a!.x) / pointsPerKm).toBeCloseTo(111.2);
  expect((a!.y - b!.y) / pointsPerKm).toBeCloseTo(111.2);
});

test('a name that would cover another is left out', () => {
  const { plotted } = plotPins([pin('a', 4, -75), pin('b', 4, -75), pin('c', 5, -74)], FRAME);
  expect(placeLabels(plotted, FRAME.width).map(({ id }) => id)).toEqual(['a', 'c']);
});

test('the scale bar is a round distance', () => {
  expect([0.7, 1, 4.9, 73].map(roundDistance)).toEqual([0.5, 1, 2, 50]);
});
