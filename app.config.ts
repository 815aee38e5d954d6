import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import en from './config/en.json';
import firebase from './config/firebaseFiles';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const CRIMSON = '#dd1c2e';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const profile = process.env.EAS_BUILD_PROFILE ?? 'development';

if (profile !== 'development' && !/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(`The ${profile} build needs an https:// address in EXPO_PUBLIC_API_URL.`);
}

// Permission texts are in config/. `false` removes one that a plugin would add unasked.
const PLUGINS: Plugins = [
  'expo-router',
  'expo-sqlite',
  'expo-image-picker',
  'expo-speech-recognition',
  'expo-localization',
  '@react-native-community/datetimepicker',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: CRIMSON }],
  [
    'expo-splash-screen',
    { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: CRIMSON },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
];

const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** Libraries ask for these, and the app has no use for them. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** Notices are made on the phone, but expo-notifications always asks for Apple's push service. */
const withoutPush = (config: ExpoConfig): ExpoConfig =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** `config` is app.json, which holds the ids that differ from one publisher to the next. */
export default ({ config }: ConfigContext): ExpoConfig =>
  withoutPush({
    ...config,
    name: en.android.app_name,
    slug: 'farm-logbook',
    scheme: 'farmlogbook',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: { en: './config/en.json', es: './config/es.json' },
    ios: {
      ...config.ios,
      googleServicesFile: firebase.ios,
      infoPlist: { ...en.ios, ITSAppUsesNonExemptEncryption: false },
    },
    android: {
      ...config.android,
      googleServicesFile: firebase.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: CRIMSON,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
      // The server is the backup. An old queue, restored, would send stale changes again.
      allowBackup: false,
    },
    web: { output: 'single', lang: 'en', favicon: './assets/logo.png', themeColor: CRIMSON },
    experiments: { reactCompiler: true },
    plugins: firebase.hasFirebase ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
    extra: {
      ...config.extra,
      hasMapsKey: !!mapsKey,
      hasFirebase: firebase.hasFirebase,
    },
  });
