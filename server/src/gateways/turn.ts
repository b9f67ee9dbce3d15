import { createHmac } from 'node:crypto';
import { MINUTE, SECOND, type RtcSettings } from '@tds/contract';
import type { Settings } from '../config/settings';
import { digest } from '../utils/secrets';

/** coturn checks the time only when a relay is opened, so a call may last longer. */
export const TURN_CREDENTIAL_LIFETIME = 10 * MINUTE;

/** WebRTC reaches a `turn:` address that names no transport by UDP alone, which some Wi-Fi blocks. */
function withTcp(urls: string[]): string[] {
  return [...new Set(urls.flatMap((url) => (/^turn:[^?]+$/.test(url) ? [url, `${url}?transport=tcp`] : url)))];
}

/**
 * What a phone needs to reach its peer, in coturn's `use-auth-secret` scheme. coturn logs the user name and counts its
 * quota by it, so that is a hash of `holder`, which is new for each side of each call.
 */
export function rtcSettings({ TURN_URL, TURN_SECRET }: Settings, holder: string, now: Date): RtcSettings {
  if (!TURN_SECRET) return { iceServers: [], iceTransportPolicy: 'all' };
  const username = `${Math.floor((now.getTime() + TURN_CREDENTIAL_LIFETIME) / SECOND)}:${digest(holder)}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return { iceServers: [{ urls: withTcp(TURN_URL), username, credential }], iceTransportPolicy: 'relay' };
}
