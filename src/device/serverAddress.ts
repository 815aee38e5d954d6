import Constants from 'expo-constants';

/** `EXPO_PUBLIC_API_URL`; in development it defaults to the computer that runs Metro. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configured || `http://${metroHost}:3000`;
  }
  if (!configured?.startsWith('https://')) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_API_URL.');
  }
  return configured;
}
