import { MINUTE, SECOND } from '@tds/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { LocationAccess, Positioning } from './device';

const FIX_PATIENCE = 12 * SECOND;
const RECENT = 2 * MINUTE;
/** For a fix that does not say how good it is. An approximate grant is about this far off. */
const UNKNOWN_ERROR_KM = 5;
/**
 * A lower accuracy rarely turns on GPS on Android, so a rural stop would get a mast's position or none.
 * `maximumAge` is for browsers, where expo-location would otherwise accept a position of any age.
 */
const FIX_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

/** An approximate-only grant counts. iOS calls the permission denied while location is off, so that is asked first. */
async function access(): Promise<LocationAccess> {
  try {
    if (!(await hasServicesEnabledAsync())) return 'off';
    return (await getForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  } catch {
    return 'denied';
  }
}

function recentFix(): Promise<LocationObject | null> {
  return getLastKnownPositionAsync({ maxAge: RECENT }).catch(() => null);
}

/** A request for a position can hang under a roof. */
function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_PATIENCE);
    void getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const positioning: Positioning = {
  access,
  ask: () => requestForegroundPermissionsAsync().then(access, access),
  async fix(age) {
    const [first, second] = age === 'fresh' ? [freshFix, recentFix] : [recentFix, freshFix];
    const found = (await first()) ?? (await second());
    if (!found) return null;
    const { latitude, longitude, accuracy } = found.coords;
    return { lat: latitude, lng: longitude, errorKm: (accuracy ?? -1) < 0 ? UNKNOWN_ERROR_KM : accuracy! / 1000 };
  },
};
