import { View } from 'react-native';

// Stands in for react-native-maps, whose views are native.
export default function MapView(props: object) {
  return <View testID="street-map" {...props} />;
}

export const Marker = (props: object) => <View testID="marker" {...props} />;
