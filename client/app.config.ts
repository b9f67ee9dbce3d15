import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.truckdriversocial';
const BRAND = '#5A4180';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

// Google's plugin refuses to run without this scheme, yet its pods are linked into every build and need the plugin.
const GOOGLE_IOS_CLIENT = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com';
const GOOGLE_IOS_SCHEME = GOOGLE_IOS_CLIENT.split('.').reverse().join('.');

const config: ExpoConfig = {
  name: 'Truck Driver Social',
  slug: 'truck-driver-social',
  version: '0.1.0',
  scheme: 'truckdriversocial',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    // Keeps a call going when the screen locks.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    allowBackup: false,
    // From Android 12, a call cannot reach a Bluetooth headset without it.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // Asked for by libraries, for features that the app does not use. The system's photo picker needs no permission.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { withoutMapsKey: { android: !MAPS_KEYS.android, ios: !MAPS_KEYS.ios } },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    ['react-native-nitro-google-signin', { iosUrlScheme: GOOGLE_IOS_SCHEME }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 160, backgroundColor: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position is blurred on this phone, then used to list drivers near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    // Turning this plugin's camera or microphone off would remove them from the whole app, calls included.
    ['expo-image-picker', { photosPermission: 'Choose a profile photo.' }],
    [
      '@config-plugins/react-native-webrtc',
      {
        cameraPermission: 'Your friend sees you during a video call.',
        microphonePermission: 'Your friend hears you during a call.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios }],
  ],
};

export default config;
