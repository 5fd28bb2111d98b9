import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { darkPalette, lightPalette } from './src/theme/palettes';

const APPLICATION_ID = 'com.relayfive.app';

/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1;

// Expo's global types declare the values of process.env as `any`.
const apiBaseUrl = (process.env.API_BASE_URL as string | undefined)?.replace(/\/+$/, '');
if (!apiBaseUrl?.startsWith('https://')) {
  throw new Error(`API_BASE_URL must be the server's https address, received ${apiBaseUrl}`);
}

const COLLECTED_DATA_TYPES = [
  'Health',
  'Fitness',
  'Name',
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
];

/** The union of the dependencies' own manifests, which Apple can miss in static pods. */
const REASONS_BY_ACCESSED_API = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Relay Five',
  slug: 'relay-five',
  scheme: 'relayfive',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiBaseUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_ACCESSED_API).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The cache and the sync queue hold health data, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: lightPalette.primary,
    },
    permissions: [
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this must be listed before expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    ['./plugins/withPrivacyPolicyActivity.ts', `${apiBaseUrl}/privacy`],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Relay Five reads your running workouts, with their distance, duration and average heart rate, and sends them to its server to score them for your team.',
        // App Store validation requires this string even though the app never asks to write.
        NSHealthUpdateUsageDescription: 'Relay Five never adds to or changes your health data.',
      },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightPalette.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: lightPalette.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: darkPalette.background },
      },
    ],
  ],
};

export default config;
