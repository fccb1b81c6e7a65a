const APPLICATION_ID = 'com.fullflame.app';
const BACKGROUND_COLOR = '#0A0A0F';

/** Every request carries the sign-in token, so a release build must not use plain HTTP. */
function assertReleaseApiUrl(apiUrl) {
  if (URL.canParse(apiUrl) && apiUrl.startsWith('https://')) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${apiUrl ? `"${apiUrl}"` : 'missing'}. ` +
      'A release build needs the HTTPS URL of the API, such as https://api.example.com.',
  );
}

module.exports = function getAppConfig() {
  const { NODE_ENV, EXPO_PUBLIC_API_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;
  if (NODE_ENV === 'production') assertReleaseApiUrl(EXPO_PUBLIC_API_URL);

  return {
    name: 'Fullflame',
    slug: 'fullflame',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: '#C9A84C',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // The offline cache holds customers' addresses and phone numbers.
      allowBackup: false,
      // Expo's Android template requests these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 144, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Fullflame uses your location to pin your address, so the driver can find your door.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      // Its backup rules also keep the cache out of device-to-device transfer, which ignores allowBackup.
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
      ],
    ],
    // Google Maps crashes without a key, so the app mounts a map only where this is true.
    extra: { hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) } },
  };
};
