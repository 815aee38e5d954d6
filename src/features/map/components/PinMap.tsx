import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapProps } from './PinSketch';
import { StreetMap } from './StreetMap';

/** Where some farms are. With no pin there is no map. */
export function PinMap({ pins, height }: MapProps): ReactElement | null {
  const { t } = useTranslation();
  if (pins.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('farm.map', { farms: pins.map((pin) => pin.title).join(', ') })}
      className="overflow-hidden rounded-tile border border-line bg-paper"
    >
      <StreetMap pins={pins} height={height} />
    </View>
  );
}
