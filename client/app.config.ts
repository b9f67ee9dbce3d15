import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.truckdriversocial';
/** Each upload to a store needs a higher number than the last. 0.2.0 is 200. */
const BUILD = version.split('.').reduce((number, part) => 100 * number + Number(part), 0);
const BRAND = '#5A4180';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

// Google's plugin refuses to run without this scheme, yet its pods are linked into every build and need the plugin.
const GOOGLE_IOS_CLIENT = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com';
const GOOGLE_IOS_SCHEME = GOOGLE_IOS_CLIENT.split('.').reverse().join('.');

/** The contract's `APP_LINK_PATHS`, which Expo cannot import here. The prebuild test holds the two together. */
const LINK_PATHS = ['/app/auth/link', '/app/link', '/app/activity/*', '/app/notices'];
/** Both systems verify a server over https on its usual port. Any other server's links open in the browser. */
const LINK_HOST = /^https:\/\/([^/:]+)(:443)?(\/|$)/.exec(process.env.EXPO_PUBLIC_API_URL?.toLowerCase() ?? '')?.[1];

/** Libraries ask for these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo picker and its calendar form need none.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  // expo-notifications has Gradle fetch Firebase for push, and ShortcutBadger for a count on the app's icon.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  ...Object.entries({
    'com.anddoes.launcher': ['UPDATE_COUNT'],
    'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
    'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.majeur.launcher': ['UPDATE_BADGE'],
    'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
    'com.sec.android.provider.badge': ['READ', 'WRITE'],
    'com.sonyericsson.home': ['BROADCAST_BADGE'],
    'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
    'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
  }).flatMap(([launcher, names]) => names.map((name) => `${launcher}.permission.${name}`)),
];

/** Reminders are local, yet the plugin of expo-notifications always adds the entitlement to push. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });

const config: ExpoConfig = {
  name: 'Truck Driver Social',
  slug: 'truck-driver-social',
  version,
  // Expo Router does not start without one. Any app can claim a scheme, so no link of ours uses it.
  scheme: 'truckdriversocial',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    usesAppleSignIn: true,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
    // Keeps a call going when the screen locks.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    allowBackup: false,
    // From Android 12, a call cannot reach a Bluetooth headset without it.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: (LINK_HOST ? LINK_PATHS : []).map((path) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: {
        scheme: 'https',
        host: LINK_HOST,
        ...(path.endsWith('*') ? { pathPrefix: path.slice(0, -1) } : { path }),
      },
    })),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { withoutMapsKey: { android: !MAPS_KEYS.android, ios: !MAPS_KEYS.ios } },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    ['react-native-nitro-google-signin', { iosUrlScheme: GOOGLE_IOS_SCHEME }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 288,
        backgroundColor: '#3B2D57',
        dark: { image: './assets/splash.png', backgroundColor: '#0F172A' },
      },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: BRAND }],
    // Without either text, expo-calendar stops an iPhone's app at launch.
    [
      'expo-calendar',
      {
        calendarPermission: 'Adds an activity to your calendar when you ask.',
        remindersPermission: 'This app never reads or changes your reminders.',
      },
    ],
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

export default withoutPush(config);
