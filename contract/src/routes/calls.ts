import { z } from 'zod';
import { READS, type Rate } from '../core/rates';
import type { Refusals, SocketEvent } from '../core/route';
import { HOUR, Id, Instant, MINUTE, SECOND } from '../core/values';
import { NameCard } from './people';

/** An unanswered call becomes missed after this long. */
export const RING_TIME = 45 * SECOND;
/** A call ends when one side has been gone for this long. */
export const CALL_ABSENCE = 30 * SECOND;
/** As JSON. The largest signal is the offer for a video call. */
export const MAX_SIGNAL_CHARACTERS = 32 * 1024;
const MAX_SIGNAL_DEPTH = 4;
/** A friend who has declined this often cannot be rung again, until one of those lapses or they call back. */
export const DECLINES = { count: 3, perMs: HOUR } as const;

const INVITES: Rate = { name: 'call-invites', count: 30, perMs: 5 * MINUTE };
/** Setting up takes an offer and a candidate for each network and relay address, all within a second or two. */
const SIGNALS: Rate = { name: 'call-signals', count: 200, perMs: 20 * SECOND };
const HANG_UPS: Rate = { name: 'call-ends', count: 120, perMs: MINUTE };

export const CallMedia = z.enum(['audio', 'video'], 'Choose audio or video');
export type CallMedia = z.infer<typeof CallMedia>;

export const CallState = z.enum(['ringing', 'connected', 'ended', 'missed', 'declined']);
export type CallState = z.infer<typeof CallState>;

export const Call = z.object({
  id: z.string(),
  callerId: z.string(),
  calleeId: z.string(),
  media: CallMedia,
  state: CallState,
  startedAt: Instant,
  endedAt: Instant.nullable(),
  /** The other party. Null once the call is over, since a block or a deletion may have ended it. */
  person: NameCard.nullable(),
});
export type Call = z.infer<typeof Call>;

/** Fit to hand to `RTCPeerConnection`. */
export const RtcSettings = z.object({
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  iceTransportPolicy: z.enum(['relay', 'all']),
});
export type RtcSettings = z.infer<typeof RtcSettings>;

export type SignalData = string | number | boolean | null | SignalData[] | { [key: string]: SignalData | undefined };

function jsonWithin(depth: number): z.ZodType<SignalData, SignalData> {
  const plain = [z.string(), z.number(), z.boolean(), z.null()] as const;
  if (depth === 0) return z.union(plain);
  const inner = jsonWithin(depth - 1);
  return z.union([...plain, z.array(inner), z.record(z.string(), inner)], 'Send plain, shallow JSON');
}

export const callRefusals = {
  busy: [409, 'They are on another call'],
  call_closed: [409, 'This call was already answered or has ended'],
  calls_unavailable: [409, 'Calls are not set up on this server'],
} as const satisfies Refusals;

const ByCallId = z.object({ callId: Id });
const CallOnly = z.object({ call: Call });
const CallWithSettings = CallOnly.extend({ rtc: RtcSettings });

export const callEvents = {
  'call:invite': { rate: INVITES, input: z.object({ calleeId: Id, media: CallMedia }), output: CallWithSettings },
  'call:accept': { rate: READS, input: ByCallId, output: CallWithSettings },
  'call:decline': { rate: HANG_UPS, input: ByCallId, output: CallOnly },
  'call:end': { rate: HANG_UPS, input: ByCallId, output: CallOnly },
  /** How a call stands after a cut. The device that is in it also gets fresh relay credentials. */
  'call:check': { rate: READS, input: ByCallId, output: CallWithSettings.partial({ rtc: true }) },
  'call:signal': {
    rate: SIGNALS,
    input: ByCallId.extend({ data: jsonWithin(MAX_SIGNAL_DEPTH) }),
    output: z.object({}),
  },
} as const satisfies Record<string, SocketEvent>;

export interface CallPushes {
  'call:incoming': Call;
  'call:state': Call;
  'call:signal': { callId: string; data: SignalData };
}
