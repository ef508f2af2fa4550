const { assertReleaseEnvironment, isReleaseBuild } = require('./plugins/releaseEnvironment');
const { version } = require('./package.json');

const DEFAULT_APPLICATION_ID = 'app.trosi';
const PRIMARY_COLOR = '#2F70C7';
const NOTIFICATION_ICON = './assets/native/notification_icon.png';

const PERMISSION_REASONS = {
  camera: 'تروسي بيستخدم الكاميرا لتصوير صورتك الشخصية وبطاقتك، علشان توثيق حساب الكابتن.',
  location: 'تروسي بيستخدم موقعك لتحديد بداية المشوار وتوصيل الطلب لأقرب كابتن.',
  backgroundLocation:
    'تروسي بيستخدم موقع الكابتن وهو متاح أو في مشوار، حتى والتطبيق مقفول، علشان توصله الطلبات القريبة والعميل يتابع المشوار.',
};

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'POST_NOTIFICATIONS',
  // expo-task-manager schedules persisted jobs, which throws without this permission.
  'RECEIVE_BOOT_COMPLETED',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
];

// The project template and the libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const qualifyPermission = (name) => `android.permission.${name}`;

function listPlugins(mapsApiKey) {
  return [
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-localization', { supportsRTL: true, forcesRTL: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_REASONS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_REASONS.backgroundLocation,
        locationAlwaysPermission: PERMISSION_REASONS.backgroundLocation,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/native/splash.png', imageWidth: 168, backgroundColor: PRIMARY_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey, iosGoogleMapsApiKey: mapsApiKey }],
    [
      './plugins/withAlertResources',
      { iconPath: NOTIFICATION_ICON, soundPath: './assets/native/trip_offer.wav' },
    ],
    './plugins/withMapsApiKeyCheck',
    './plugins/withoutBackgroundFetch',
  ];
}

module.exports = function createAppConfig() {
  if (isReleaseBuild(process)) assertReleaseEnvironment(process.env);
  const applicationId = process.env.APPLICATION_ID || DEFAULT_APPLICATION_ID;
  const buildNumber = process.env.BUILD_NUMBER || '1';

  return {
    name: 'تروسي',
    slug: 'trosi',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/native/icon.png',
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/native/adaptive_icon.png',
        monochromeImage: './assets/native/monochrome_icon.png',
        backgroundColor: PRIMARY_COLOR,
      },
      permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        CFBundleDevelopmentRegion: 'ar',
        CFBundleLocalizations: ['ar'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    plugins: listPlugins(process.env.GOOGLE_MAPS_API_KEY),
  };
};
