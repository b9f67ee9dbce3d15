import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.truckdriversocial';

const config: ExpoConfig = {
  name: 'Truck Driver Social',
  slug: 'truck-driver-social',
  version: '0.1.0',
  scheme: 'truckdriversocial',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false, blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'] },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: '#5A4180' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position is blurred on this phone, then used to list drivers near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Choose a profile photo.', cameraPermission: false, microphonePermission: false },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

export default config;
