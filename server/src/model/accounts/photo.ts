import { PHOTO_LIMIT, type Me, type PhotoSize } from '@tds/contract';
import sharp, { type FailOnOptions, type Metadata } from 'sharp';
import { replacePhoto } from '../../database/accounts/users';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import { changeUser, type Driver } from './account';
import { transaction, type World } from '../world';

const FORMATS = ['jpeg', 'png', 'webp'];
const PIXELS = { small: 144, large: 640 };
/** Nearby loads up to 100 small photos, often over a weak signal. */
const MOST_SMALL_BYTES = 10_000;
/** Room for the largest progressive JPEG in three colours. */
const MOST_HELD_BYTES = 6 * PHOTO_LIMIT.progressivePixels;
const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

// No upload is read twice, and the cache would keep each decoder's memory.
sharp.cache(false);

/** Only a picture as busy as noise needs a lower quality to fit. */
async function shrink(large: Buffer, quality = 70): Promise<Buffer> {
  const small = await sharp(large).resize(PIXELS.small).jpeg({ quality, mozjpeg: true }).toBuffer();
  return small.length <= MOST_SMALL_BYTES ? small : shrink(large, Math.floor(quality * 0.7));
}

function unreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** The bytes that the decoder holds for each pixel. It works through most images a few rows at a time. */
function heldPerPixel({ format, isProgressive, channels, depth }: Metadata): number {
  if (format === 'webp') return 4;
  if (!isProgressive) return 0;
  return channels * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
}

/** Reads only the header. */
export async function checkPhoto(upload: Buffer): Promise<void> {
  if (upload.length === 0) unreadable();
  const header = await sharp(upload, { limitInputPixels: false, failOn: 'none' }).metadata().catch(unreadable);
  const { format, width, height, isProgressive } = header;
  const pixels = width * height;
  if (pixels > PHOTO_LIMIT.pixels) throw new Refusal('photo_too_large');
  if (!FORMATS.includes(format)) unreadable();
  if ((isProgressive && pixels > PHOTO_LIMIT.progressivePixels) || pixels * heldPerPixel(header) > MOST_HELD_BYTES)
    throw new Refusal('photo_too_large', {
      message: 'This photo has too many pixels for its kind of file. Use a smaller copy',
    });
  // A thin strip would be enlarged to a vast one before it is cropped.
  if (Math.max(width / height, height / width) > PHOTO_LIMIT.aspect)
    throw new Refusal('photo_unreadable', { message: 'This picture is too long and narrow for a photo' });
}

/** Upright, square and re-encoded: sharp drops all metadata, the camera's GPS position included. */
function reencode(upload: Buffer, failOn: FailOnOptions): Promise<Buffer> {
  return sharp(upload, { failOn })
    .rotate()
    .resize(PIXELS.large, PIXELS.large)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/**
 * Some phones write JPEGs that draw warnings, or leave out the closing marker. A file that was cut short lacks the
 * marker too, so with the marker added it must be faultless.
 */
export async function photoSizes(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const large = await reencode(upload, 'error')
    .catch(() => reencode(Buffer.concat([upload, END_OF_JPEG]), 'warning'))
    .catch(unreadable);
  return { large, small: await shrink(large) };
}

export function setPhoto(world: World, driver: Driver, sizes?: Record<PhotoSize, Buffer>): Promise<Me> {
  const photo = sizes && { id: newId(), ...sizes };
  return transaction(world, async (world) => {
    const me = await changeUser(world, driver.id, { photoId: photo?.id ?? null });
    await replacePhoto(world.db, driver.id, photo);
    return me;
  });
}
