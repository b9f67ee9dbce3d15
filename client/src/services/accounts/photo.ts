import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const CAMERA_TYPES = /^image\/(jpeg|hei[cf])$/;
const OPAQUE = { format: SaveFormat.JPEG, maxWidth: 1024 };
/** A JPEG would turn transparent parts black, while the server makes them white. A PNG is heavy, so it is smaller. */
const MAYBE_TRANSPARENT = { format: SaveFormat.PNG, maxWidth: 640 };

/**
 * Lets the driver choose a photo, and gives its address on the device. The picker strips no metadata and iOS can hand
 * over HEIC, so the photo is re-encoded here: the camera's GPS position never leaves the phone.
 */
export async function choosePhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const [picked] = assets ?? [];
  if (!picked) return undefined;
  const { format, maxWidth } = CAMERA_TYPES.test(picked.mimeType ?? '') ? OPAQUE : MAYBE_TRANSPARENT;
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ width: Math.min(picked.width || maxWidth, maxWidth) })
    .renderAsync();
  return (await image.saveAsync({ format, compress: 0.85 })).uri;
}
