import { launchImageLibraryAsync } from 'expo-image-picker';
import { choosePhoto } from './photo';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: ({ width }) => ({
        renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `${width}.${format}` }) }),
      }),
    }),
  },
}));

test.each([
  ['image/jpeg', '1024.jpeg'],
  ['image/heic', '1024.jpeg'],
  ['image/png', '640.png'],
  ['image/webp', '640.png'],
  [undefined, '640.png'],
])('a picture of type %s is re-encoded as %s', async (mimeType, saved) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked', width: 4000, mimeType }] });
  expect(await choosePhoto()).toBe(saved);
});
