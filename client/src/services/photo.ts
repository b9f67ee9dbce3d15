import { routes } from '@tds/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_WIDTH = 1024;

/**
 * Lets the driver choose a photo, and gives the upload's body. The picker strips no metadata and iOS can hand over HEIC,
 * so the photo is re-encoded here: the camera's GPS position never leaves the phone.
 */
export async function choosePhoto(): Promise<FormData | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ width: Math.min(picked.width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // React Native's FormData takes a file's address in place of its bytes.
  const file = Platform.OS === 'web' ? await (await fetch(uri)).blob() : { uri, name: 'photo.jpg', type: 'image/jpeg' };
  const form = new FormData();
  form.append(routes.setPhoto.upload, file as Blob);
  return form;
}
