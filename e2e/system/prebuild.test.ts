import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { APP_LINK_PATHS } from '@tds/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');
const CLIENT = join(ROOT, 'client');
const fromClient = createRequire(join(CLIENT, 'package.json'));
const fromExpo = createRequire(fromClient.resolve('expo/package.json'));
const fromPlugins = createRequire(fromExpo.resolve('@expo/config-plugins'));
const { parseXMLAsync } = fromClient('expo/config-plugins').XML;
const [plist, semver] = [fromPlugins('@expo/plist').default, fromPlugins('semver')];

const SETTINGS = {
  APP_ID: 'org.example.drivers',
  EXPO_PUBLIC_API_URL: 'https://drivers.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
};
const IOS = 'ios/TruckDriverSocial';
const folders: string[] = [];

async function expo(cwd: string, settings: object, ...args: string[]) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  return (await promisify(execFile)(process.execPath, args, { cwd, env, maxBuffer: 2 ** 24 })).stdout;
}

/** Works on a copy, since prebuild writes two folders and edits package.json. */
async function prebuild(settings: object) {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  folders.push(folder);
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(CLIENT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  const cli = fromClient.resolve('expo/bin/cli');
  await expo(folder, settings, cli, 'prebuild', '--no-install', '--template', fromExpo.resolve('./template.tgz'));
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');
  const { manifest } = await parseXMLAsync(read('android/app/src/main/AndroidManifest.xml'));
  const { extra } = JSON.parse(await expo(folder, settings, cli, 'config', '--type', 'public', '--json'));
  return { read, extra, manifest, application: manifest.application[0], info: plist.parse(read(`${IOS}/Info.plist`)) };
}

/** The native modules that a build for the platform links, each with its Android source folders. */
async function linked(platform: 'android' | 'apple') {
  const ask = async (command: string, target: string) =>
    JSON.parse(await expo(CLIENT, {}, fromClient.resolve('expo/bin/autolinking'), command, '-p', target, '--json'));
  const { modules } = await ask('resolve', platform);
  const { dependencies } = await ask('react-native-config', platform === 'apple' ? 'ios' : platform);
  return new Map<string, string[]>([
    ...Object.entries(dependencies).map(([name, { platforms }]) => [name, [platforms.android?.sourceDir]]),
    ...modules.map(({ packageName, projects = [] }) => [packageName, projects.map(({ sourceDir }) => sourceDir)]),
  ]);
}

const named = (elements = []) => elements.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
const mapsKeys = (application) =>
  application['meta-data']
    .filter(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')
    .map(({ $ }) => $['android:value']);
const webLinks = (application) =>
  application.activity[0]['intent-filter'].filter(({ data = [] }) =>
    data.some(({ $ }) => $['android:scheme'] === 'https'),
  );

let built: Awaited<ReturnType<typeof prebuild>>;
let android: Map<string, string[]>;
let apple: Map<string, string[]>;

beforeAll(async () => {
  [built, android, apple] = await Promise.all([prebuild(SETTINGS), linked('android'), linked('apple')]);
}, 300_000);
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

describe('Android', () => {
  test("asks for these permissions and no others, with its libraries' manifests merged in", async () => {
    const own = built.manifest['uses-permission'];
    const asked = new Set(named(own));
    const manifests = [...android.values()].flat().map((folder) => join(folder, 'src/main/AndroidManifest.xml'));
    for (const path of manifests.filter(existsSync)) {
      const { manifest } = await parseXMLAsync(readFileSync(path, 'utf8'));
      for (const name of named(manifest['uses-permission'])) asked.add(name);
    }
    for (const name of named(own.filter(({ $ }) => $['tools:node'] === 'remove'))) asked.delete(name);
    expect([...asked].sort().join(' ')).toBe(
      'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION ACCESS_NETWORK_STATE ACCESS_WIFI_STATE BLUETOOTH ' +
        'BLUETOOTH_CONNECT CAMERA INTERNET MODIFY_AUDIO_SETTINGS POST_NOTIFICATIONS RECEIVE_BOOT_COMPLETED ' +
        'RECORD_AUDIO VIBRATE WAKE_LOCK',
    );
  });

  test('has its id, Maps key and link scheme', () => {
    expect(built.read('android/app/build.gradle')).toContain(`applicationId '${SETTINGS.APP_ID}'`);
    expect(mapsKeys(built.application)).toEqual([SETTINGS.GOOGLE_MAPS_ANDROID_KEY]);
    const links = built.application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(links.map(({ $ }) => $['android:scheme'])).toContain('truckdriversocial');
  });

  test('opens the server’s own links, once Android has verified them, and no other page of it', () => {
    const filters = webLinks(built.application);
    expect(filters.map(({ $ }) => $['android:autoVerify'])).toEqual(APP_LINK_PATHS.map(() => 'true'));
    const addresses = filters
      .flatMap(({ data }) => data)
      .map(({ $ }) => `https://${$['android:host']}${$['android:path'] ?? `${$['android:pathPrefix']}*`}`);
    expect(addresses).toEqual(APP_LINK_PATHS.map((path) => SETTINGS.EXPO_PUBLIC_API_URL + path));
  });

  test('cannot receive a push', () => {
    const removed = built.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(named(removed)).toContain('com.google.android.c2dm.permission.RECEIVE');
    expect(built.read('android/app/build.gradle')).not.toContain('google-services');
  });

  test('has an icon in three layers, and a darker splash screen by night', () => {
    const resource = (path) => built.read(`android/app/src/main/res/${path}`);
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml').match(/@mipmap\/\w+/g)).toHaveLength(3);
    expect(resource('values/colors.xml')).toContain('"splashscreen_background">#3B2D57');
    expect(resource('values-night/colors.xml')).toContain('"splashscreen_background">#0F172A');
  });

  test('allows cleartext traffic in a development build alone', () => {
    expect(built.application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(built.application.$).not.toHaveProperty('android:networkSecurityConfig');
    expect(built.read('android/app/src/debug/AndroidManifest.xml')).toContain('usesCleartextTraffic="true"');
  });

  test('keeps private data out of backups, and out of transfers to a new phone', async () => {
    expect(built.application.$['android:allowBackup']).toBe('false');
    // From Android 12 a transfer ignores allowBackup, and follows these rules. AsyncStorage's domain is "database".
    const name = built.application.$['android:dataExtractionRules'].slice(1);
    const path = join(android.get('expo-secure-store')[0], 'src/main/res', `${name}.xml`);
    const [rules] = (await parseXMLAsync(readFileSync(path, 'utf8')))['data-extraction-rules']['device-transfer'];
    expect(rules.include.map(({ $ }) => $.domain)).toEqual(['sharedpref']);
    expect(rules.exclude.map(({ $ }) => $.path)).toEqual(['SecureStore']);
  });

  test('tells the app of the keyboard and of the back button', () => {
    expect(built.application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
    expect(built.application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('iOS', () => {
  test('explains these uses and no others', () => {
    const texts = Object.entries(built.info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: 'Your friend sees you during a video call.',
      NSMicrophoneUsageDescription: 'Your friend hears you during a call.',
      NSLocationWhenInUseUsageDescription: expect.stringContaining('Your position is blurred on this phone'),
      NSPhotoLibraryUsageDescription: 'Choose a profile photo.',
      NSCalendarsUsageDescription: 'Adds an activity to your calendar when you ask.',
      // Never asked for, but expo-calendar looks for these three at launch.
      NSCalendarsFullAccessUsageDescription: 'Adds an activity to your calendar when you ask.',
      NSRemindersUsageDescription: 'This app never reads or changes your reminders.',
      NSRemindersFullAccessUsageDescription: 'This app never reads or changes your reminders.',
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(built.read(`${IOS}.xcodeproj/project.pbxproj`)).toContain('Strip Local Network Keys for Release');
  });

  test('runs in the background for the sound of a call alone', () => {
    expect(built.info.UIBackgroundModes).toEqual(['audio']);
  });

  test('is entitled to Sign in with Apple and to the server’s links, and not to push', () => {
    const entitlements = plist.parse(built.read(`${IOS}/TruckDriverSocial.entitlements`));
    expect({ ...entitlements }).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:drivers.example.org'],
    });
  });

  test('has its id, Maps key and link schemes', () => {
    expect(built.read(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(/BUNDLE_IDENTIFIER = "?org\.example\.drivers"?;/);
    expect(built.read(`${IOS}/AppDelegate.swift`)).toContain(`provideAPIKey("${SETTINGS.GOOGLE_MAPS_IOS_KEY}")`);
    expect(built.read('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(built.info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(['truckdriversocial', 'com.googleusercontent.apps.123-abc']),
    );
  });

  test('allows cleartext traffic on the local network alone', () => {
    const security = { ...built.info.NSAppTransportSecurity };
    expect(security).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });

  test('leaves the defaults that keep stored data out of backups and out of the Files app', () => {
    expect(built.info).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
    expect(built.info).not.toHaveProperty('UIFileSharingEnabled');
  });
});

test('a build without any setting succeeds, and the app knows that it has no map', async () => {
  const bare = await prebuild({});
  expect(mapsKeys(bare.application)).toEqual([]);
  expect(webLinks(bare.application)).toEqual([]);
  expect(bare.read(`${IOS}/TruckDriverSocial.entitlements`)).not.toContain('associated-domains');
  expect(bare.extra.withoutMapsKey).toEqual({ android: true, ios: true });
  expect(built.extra.withoutMapsKey).toEqual({ android: false, ios: false });
  expect(bare.read('ios/Podfile')).toContain("pod 'GoogleUtilities', :modular_headers => true");
}, 300_000);

describe('native modules', () => {
  const declared = Object.keys(fromClient('./package.json').dependencies);
  const fileOf = (name: string, file: string) =>
    [CLIENT, ROOT].map((base) => join(base, 'node_modules', name, file)).find(existsSync);

  test('every dependency with native code is linked', () => {
    expect(declared.filter((name) => fileOf(name, 'android') && !android.has(name))).toEqual([]);
    expect(declared.filter((name) => fileOf(name, 'ios') && !apple.has(name))).toEqual([]);
    expect([android.has('react-native-webrtc'), apple.has('expo-apple-authentication')]).toEqual([true, true]);
  });

  test("each is at the version that Expo's SDK names", () => {
    // This is one patch behind, since the registry did not serve the release that the SDK names.
    const behind = { 'expo-location': '~55.1.14' };
    const wanted = { ...fromExpo('./bundledNativeModules.json'), ...behind };
    const astray = [...new Set([...declared, ...android.keys(), ...apple.keys()])]
      .filter((name) => name in wanted)
      .map((name) => [name, fromClient(fileOf(name, 'package.json')).version, wanted[name]])
      .filter(([, version, range]) => !semver.satisfies(version, range));
    expect(astray).toEqual([]);
  });
});
