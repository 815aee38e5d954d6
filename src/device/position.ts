import * as Location from 'expo-location';

export type Position = { lat: number; lng: number };
export type NoPosition = 'denied' | 'unavailable';

/** With no signal a first fix is slow, and expo-location would wait for it for ever. */
const PATIENCE_MS = 30_000;

/** Asks for permission, and then for where the phone is. */
export async function findPosition(): Promise<Position | NoPosition> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<never>((_, giveUp) => (timer = setTimeout(giveUp, PATIENCE_MS))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
