import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const BACKGROUND_COLOR = '#FBF9F5';
const ACCENT_COLOR = '#F2C14E';
const ASYNC_STORAGE_SIZE_MB = 100;

const applicationId = process.env.APPLICATION_ID ?? 'com.example.hemline';

// PHPicker needs no permission, but App Store review requires this text from any app that links the Photos framework.
const PHOTOS_PERMISSION_TEXT = 'Hemline uses the photos you choose to add clothes to your closet.';

/** Android's default of 6 MB is too small for 2,000 items with five years of wear logs. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

export default withAsyncStorageSize({
  name: 'Hemline',
  slug: 'hemline',
  scheme: 'hemline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // A backup would outlive sign-out and account deletion; the server holds everything that it would restore.
    allowBackup: false,
    // Libraries and the project template declare these. WRITE_EXTERNAL_STORAGE stays: Android 10 and older
    // need it to save an image.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    // Firebase's Swift packages need dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Hemline uses the camera to photograph your clothes and your try-on photo.',
        photosPermission: PHOTOS_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Hemline saves your collages and try-on previews to your photos.',
        photosPermission: PHOTOS_PERMISSION_TEXT,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hemline uses your approximate location to suggest outfits for the local weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
} satisfies ExpoConfig);
