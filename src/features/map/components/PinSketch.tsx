import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useFormat } from '@/locales/format';
import { COLORS } from '@/theme/tokens';
import { plotPins, roundDistance, type Pin, type Size } from '../geometry';
import { LABEL_SIZE, placeLabels } from '../labels';

export type MapProps = { pins: readonly Pin[]; height: number };

/** Its point is at the origin. */
const TEARDROP = 'M0 0C-3-6-11-10-11-17a11 11 0 0 1 22 0C11-10 3-6 0 0Z';

const LETTERING = {
  fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' }),
  fontSize: LABEL_SIZE,
  fontWeight: '600',
  fill: COLORS.quiet.deep,
} as const;

/** Lines one square apart, crossing at the centre. */
function grid({ width, height }: Size, square: number): string {
  const across = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / square) },
      (_, index) => ((length / 2) % square) + index * square,
    );
  return [
    ...across(width).map((x) => `M${x} 0V${height}`),
    ...across(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function Drawing({ pins, ...size }: MapProps & Size): ReactElement {
  const format = useFormat();
  const { plotted, pointsPerKm } = plotPins(pins, size);
  const km = roundDistance(60 / pointsPerKm);
  const square = km * pointsPerKm;
  return (
    <Svg {...size}>
      <Path d={grid(size, square)} stroke={COLORS.good.DEFAULT} strokeOpacity={0.12} />
      {plotted.map(({ id, x, y, tone }) => (
        <G key={id} testID="pin" transform={`translate(${x} ${y})`}>
          <Path d={TEARDROP} fill={COLORS[tone].DEFAULT} stroke={COLORS.paper} strokeWidth={1.5} />
          <Circle cy={-17} r={4} fill={COLORS.paper} />
        </G>
      ))}
      {pins.length > 1 && (
        <>
          {placeLabels(plotted, size.width).map(({ id, text, x, y }) => (
            <SvgText key={id} {...LETTERING} x={x} y={y} textAnchor="middle">
              {text}
            </SvgText>
          ))}
          <Path d={`M10 ${size.height - 12}v4h${square}v-4`} stroke={LETTERING.fill} fill="none" />
          <SvgText {...LETTERING} fontWeight="400" x={square + 16} y={size.height - 7}>
            {`${format.number(km)} km`}
          </SvgText>
        </>
      )}
    </Svg>
  );
}

/** Pins to scale on a plain grid, for where no street map can be shown. It needs no signal. */
export function PinSketch({ pins, height }: MapProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="pin-sketch"
      className="bg-good-tint/60"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Drawing pins={pins} width={width} height={height} />}
    </View>
  );
}
