import type { Point } from '@tds/contract';
import { Linking, Platform } from 'react-native';

/** Opens the device's own maps app. It is given the pin alone, never the driver's position. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const pin = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const apple = Platform.OS === 'ios' || (Platform.OS === 'web' && /iPhone|iPad|Macintosh/.test(navigator.userAgent));
  await Linking.openURL(apple ? `maps://?daddr=${pin}` : `geo:${pin}?q=${pin}`);
}
