import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverAddress } from './serverAddress';

/** Calls back when the app comes to the front or the network changes: good times to try a sync. */
export function onWakeUp(listener: () => void): () => void {
  // Sync finds out for itself whether the server answers, so NetInfo need not probe anyone.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityShouldRun: () => false,
  });
  const stopNetwork = NetInfo.addEventListener(listener);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
