import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** An approximate-only grant counts. Location switched off for the whole phone does not. Never prompts. */
export async function isPermitted(): Promise<boolean> {
  try {
    return (await getForegroundPermissionsAsync()).granted && (await hasServicesEnabledAsync());
  } catch {
    return false;
  }
}

/** Shows the system's prompt, if the system still allows one. */
export async function askPermission(): Promise<boolean> {
  await requestForegroundPermissionsAsync().catch(() => null);
  return isPermitted();
}
