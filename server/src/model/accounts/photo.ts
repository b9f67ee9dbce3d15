import { PHOTO_LIMIT, type Me, type PhotoSize } from '@tds/contract';
import sharp from 'sharp';
import { replacePhoto } from '../../database/accounts/users';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import { changeUser, type Driver } from './account';
import { transaction, type World } from '../world';

const FORMATS = ['jpeg', 'png', 'webp'];
const PIXELS = { small: 144, large: 640 };
/** Nearby loads up to 100 small photos, often over a weak signal. */
const MOST_SMALL_BYTES = 10_000;

/** Only a picture as busy as noise needs a lower quality to fit. */
async function shrink(large: Buffer, quality = 70): Promise<Buffer> {
  const small = await sharp(large).resize(PIXELS.small).jpeg({ quality, mozjpeg: true }).toBuffer();
  return small.length <= MOST_SMALL_BYTES ? small : shrink(large, Math.floor(quality * 0.7));
}

/** Upright, square and re-encoded: sharp drops all metadata, the camera's GPS position included. */
async function reencode(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (width * height > PHOTO_LIMIT.pixels) throw new Refusal('photo_too_large');
  if (!FORMATS.includes(format)) throw new Refusal('photo_unreadable');
  const large = await sharp(upload)
    .rotate()
    .resize(PIXELS.large, PIXELS.large)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { large, small: await shrink(large) };
}

export function photoSizes(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  return reencode(upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('photo_unreadable');
  });
}

export function setPhoto(world: World, driver: Driver, sizes?: Record<PhotoSize, Buffer>): Promise<Me> {
  const photo = sizes && { id: newId(), ...sizes };
  return transaction(world, async (world) => {
    const me = await changeUser(world, driver.id, { photoId: photo?.id ?? null });
    await replacePhoto(world.db, driver.id, photo);
    return me;
  });
}
