// react-native-maps has no web version.
export { PinSketch as StreetMap } from './PinSketch';
