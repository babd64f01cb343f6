import type { ExpoConfig } from 'expo/config';

/** The theme's light `primary` colour, which the images in assets/ are drawn on. */
const NAVY = '#134686';
/** The theme's dark `primary` colour. */
const PALE_BLUE = '#8DBDFA';

// A release sets these four. docs/releasing.md describes them.
const APP_ID = process.env.TIDEMARK_APP_ID ?? 'uk.tidemark.app';
const PRODUCT_ID = process.env.TIDEMARK_PRODUCT_ID ?? 'tidemark_subscription';
const TERMS_URL = process.env.TIDEMARK_TERMS_URL ?? 'https://example.com/tidemark/terms';
const PRIVACY_URL = process.env.TIDEMARK_PRIVACY_URL ?? 'https://example.com/tidemark/privacy';

const config: ExpoConfig = {
  name: 'Tidemark',
  slug: 'tidemark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: NAVY,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    // The expo-document-picker plugin turns this into the iCloud Documents entitlements.
    usesIcloudStorage: true,
    infoPlist: { CFBundleDevelopmentRegion: 'en-GB' },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    // Expo's template and libraries add these. The system pickers need neither.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-document-picker', { iCloudContainerEnvironment: 'Production' }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Tidemark uses the camera to take photos and scan rooms for your reports.',
        photosPermission: 'Tidemark adds the photos and logos that you choose to your reports.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tidemark uses your location to fill in the property’s address.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['./plugins/withAndroidAccentColor', { light: NAVY, dark: PALE_BLUE }],
    './plugins/withAndroidBackupRules',
    './plugins/withLegacyStorageLimit',
  ],
  extra: {
    subscription: {
      productId: PRODUCT_ID,
      termsUrl: TERMS_URL,
      privacyUrl: PRIVACY_URL,
    },
  },
};

export default config;
