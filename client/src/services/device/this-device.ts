import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { SERVER_URL } from '@/constants/server';
import { devices } from '../calls/devices';
import type { Device } from './device';
import { positioning } from './positioning';
import { signal } from './signal';
import { vault } from './vault';

export const thisDevice: Device = {
  ...signal,
  serverUrl: SERVER_URL,
  vault,
  positioning,
  calls: devices,
  storage: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
    // In a browser, the vault shares this storage.
    keys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith('vault.')),
  },
  now: () => Date.now(),
  uptime: () => performance.now(),
  random: () => getRandomValues(new Uint32Array(1))[0]! / 2 ** 32,
  // React Native's FormData takes a file's address in place of its bytes.
  fileAt: async (uri) =>
    Platform.OS === 'web' ? (await fetch(uri)).blob() : ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as never),
  inForeground: () => AppState.currentState !== 'background',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
