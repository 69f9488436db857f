import type { ExpoConfig } from 'expo/config';

import { androidFile, hasFirebase, iosFile } from './firebase-files';
import { version } from './package.json';

const NAVY = '#0D2A57';

const identifier = process.env.APP_IDENTIFIER ?? 'org.porchlight.app';
const appleTeamId = process.env.APPLE_TEAM_ID;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Porchlight',
  slug: 'porchlight',
  scheme: 'porchlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    appleTeamId,
    // Passkeys belong to the server's host name.
    associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : undefined,
    googleServicesFile: iosFile,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: androidFile,
    // The offline cache holds members' messages, which must not be copied to a cloud backup.
    allowBackup: false,
    // Libraries declare these. The map needs only the approximate location, and the calendar form needs none.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: 'Porchlight adds the stays and events you choose to your calendar.',
        writeOnlyCalendarPermission: 'Porchlight adds the stays and events you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Porchlight uses the photos you choose for your profile, your home and your posts.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // The app's text is English, so its layout must not mirror on a right-to-left system.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Porchlight centres the map on you, to show homes nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    './plugins/with-notification-icon',
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: {
    hasFirebase,
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
