import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands an `.ics` file to the share sheet, which needs no calendar permission. */
export async function offerCalendarFile(text: string): Promise<void> {
  const file = new File(Paths.cache, 'activity.ics');
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
