import type { Point } from '@tds/contract';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { i18next } from '@/locales';
import { coordinatesText } from '@/utils/activity-state';
import type { Feedback } from '../session/feedback';

/** Opens the device's own maps app. It is given the pin alone, never the driver's position. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const pin = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const apple = Platform.OS === 'ios' || (Platform.OS === 'web' && /iPhone|iPad|Macintosh/.test(navigator.userAgent));
  await Linking.openURL(apple ? `maps://?daddr=${pin}` : `geo:${pin}?q=${pin}`);
}

/** For a truck's own navigation app. If the clipboard refuses, the toast shows them. */
export async function copyCoordinates(pin: Point, feedback: Feedback): Promise<void> {
  const coordinates = coordinatesText(pin);
  feedback.toast((await setStringAsync(coordinates)) ? i18next.t('activity.copied') : coordinates);
}
