import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_WIDTH = 1024;

/**
 * Lets the driver choose a photo, and gives its address on the device. The picker strips no metadata and iOS can hand
 * over HEIC, so the photo is re-encoded here: the camera's GPS position never leaves the phone.
 */
export async function choosePhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ width: Math.min(picked.width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
