import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';

test("Directions hands the pin, and nothing else, to the phone's own maps app", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections({ lat: 41.618, lng: -90.78 });
  const pin = '41.618000,-90.780000';
  expect(openURL.mock.calls).toEqual([[Platform.OS === 'ios' ? `maps://?daddr=${pin}` : `geo:${pin}?q=${pin}`]]);
});
