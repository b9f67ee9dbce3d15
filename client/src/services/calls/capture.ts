import type { CallMedia } from '@tds/contract';
import type { CallDevices } from './view';

/** Small enough for a truck stop's signal. */
const CAMERA = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

/** A stream with sound, and with a picture if one is wanted and can be had. Undefined without a microphone. */
export async function openMicrophone(devices: CallDevices, media: CallMedia): Promise<MediaStream | undefined> {
  const video = media === 'video' && CAMERA;
  // A browser refuses the whole request when either kind is refused. A phone leaves that kind out.
  const stream = await devices.capture({ audio: true, video }).catch(() => undefined);
  if (!stream) return video ? openMicrophone(devices, 'audio') : undefined;
  if (stream.getAudioTracks().length > 0) return stream;
  devices.release(stream);
  return undefined;
}
