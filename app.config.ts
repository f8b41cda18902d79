import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { DARK, LIGHT } from './src/theme/palette';

const APP_ID = 'app.paidmark';
const FONTS = './node_modules/@expo-google-fonts';
const androidWidget = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60 * 1000,
};

const requiredReason = (
  category: string,
  ...reasons: string[]
): { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] } => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const config: ExpoConfig = {
  name: 'Paidmark',
  slug: 'paidmark',
  scheme: 'paidmark',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        requiredReason('UserDefaults', 'CA92.1', '1C8F.1'),
        requiredReason('FileTimestamp', 'C617.1', '3B52.1'),
        requiredReason('DiskSpace', 'E174.1'),
        requiredReason('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT.brand,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'CAMERA'],
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin has the last word.
    './plugins/withoutPush.ts',
    './plugins/withPrivateStorage.ts',
    './plugins/withPrivateWidgetImages.ts',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: LIGHT.page,
        dark: { backgroundColor: DARK.page },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT.green }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Paidmark uses the camera to photograph a receipt. The photo stays on this phone.',
        photosPermission: 'Paidmark attaches the photo that you choose to a receipt. It stays on this phone.',
        microphonePermission: false,
      },
    ],
    'expo-iap',
    // The interface is in English, so a right-to-left locale must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'PaidmarkWidget',
            displayName: 'Paidmark',
            description: 'What you are owed, what is late and what is next.',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          `${FONTS}/museomoderno/700Bold/MuseoModerno_700Bold.ttf`,
          `${FONTS}/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf`,
          `${FONTS}/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf`,
        ],
        widgets: [
          {
            ...androidWidget,
            name: 'PaidmarkSmall',
            previewImage: './assets/widget-small.png',
            label: 'Paidmark small',
            description: 'Total due and the next two deadlines',
            minWidth: '110dp',
            targetCellWidth: 2,
          },
          {
            ...androidWidget,
            name: 'PaidmarkMedium',
            previewImage: './assets/widget-medium.png',
            label: 'Paidmark medium',
            description: 'Total due and the next four deadlines, with Pro',
            minWidth: '250dp',
            targetCellWidth: 4,
          },
        ],
      },
    ],
  ],
};

export default config;
