import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

export default {
  name: 'Farm Logbook',
  slug: 'farm-logbook',
  scheme: 'farmlogbook',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.farmlogbook' },
  android: { package: 'app.farmlogbook' },
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-localization', 'expo-secure-store'],
} satisfies ExpoConfig;
