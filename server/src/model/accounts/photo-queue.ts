import { PHOTO_LIMIT, type PhotoSize } from '@tds/contract';
import PQueue from 'p-queue';
import { Refusal } from '../../utils/refusal';
import { checkPhoto, photoSizes } from './photo';

/** The bytes of the uploads that are arriving or waiting, from one driver and from all. */
const MOST_BYTES = { own: 2 * PHOTO_LIMIT.bytes, all: 4 * PHOTO_LIMIT.bytes };
const MOST_WAITING = { own: 16, all: 64 };
const RETRY_AFTER_S = 5;

/** Reads a driver's upload, and gives it in the sizes that are stored. */
export type PhotoQueue = (driverId: string, chunks: AsyncIterable<Buffer>) => Promise<Record<PhotoSize, Buffer>>;

interface Upload {
  driverId: string;
  bytes: number;
}

/**
 * Decodes one photo at a time, which bounds memory and leaves the other threads of Node's pool to files and
 * compression. A driver's first photo goes ahead of anybody's second.
 */
export function createPhotoQueue(): PhotoQueue {
  const decoder = new PQueue({ concurrency: 1 });
  const uploads = new Set<Upload>();
  const uploadsOf = (driverId: string): Upload[] => [...uploads].filter((upload) => upload.driverId === driverId);

  function refuseOverflow(driverId: string): void {
    const exceed = (held: Upload[], whose: 'own' | 'all'): boolean =>
      held.length > MOST_WAITING[whose] || held.reduce((sum, { bytes }) => sum + bytes, 0) > MOST_BYTES[whose];
    if (exceed(uploadsOf(driverId), 'own')) throw new Refusal('too_fast', { retryAfter: RETRY_AFTER_S });
    if (exceed([...uploads], 'all')) throw new Refusal('unavailable', { retryAfter: RETRY_AFTER_S });
  }

  async function receive(upload: Upload, chunks: AsyncIterable<Buffer>): Promise<Buffer> {
    const received: Buffer[] = [];
    for await (const chunk of chunks) {
      upload.bytes += chunk.length;
      refuseOverflow(upload.driverId);
      received.push(chunk);
    }
    return Buffer.concat(received);
  }

  return async (driverId, chunks) => {
    const upload = { driverId, bytes: 0 };
    const priority = -uploadsOf(driverId).length;
    uploads.add(upload);
    try {
      const file = await receive(upload, chunks);
      await checkPhoto(file);
      return await decoder.add(() => photoSizes(file), { priority });
    } finally {
      uploads.delete(upload);
    }
  };
}
