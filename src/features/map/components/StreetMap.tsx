import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { COLORS } from '@/theme/tokens';
import { regionAround } from '../geometry';
import { PinSketch, type MapProps } from './PinSketch';

export function StreetMap({ pins, height }: MapProps): ReactElement {
  // Android crashes when a map mounts in a build with no Google Maps key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) {
    return <PinSketch pins={pins} height={height} />;
  }
  const region = regionAround(pins);
  return (
    <MapView
      // Other pins get a new map that frames them.
      key={JSON.stringify(region)}
      style={{ height }}
      initialRegion={region}
      // A lone pin is already in view, so a drag scrolls the screen instead.
      scrollEnabled={pins.length > 1}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {pins.map(({ id, lat, lng, title, tone }) => (
        <Marker
          // Android keeps a marker's first colour.
          key={`${id}/${tone}`}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          pinColor={COLORS[tone].DEFAULT}
        />
      ))}
    </MapView>
  );
}
