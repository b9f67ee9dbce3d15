import { SECOND, type CallMedia, type RtcSettings, type SignalData } from '@tds/contract';
import { z } from 'zod';
import type { CallDevices, Controls } from './view';

/** Many cuts heal by themselves within this time. */
const FIRST_RESTART = 2 * SECOND;
const NEXT_RESTART = 10 * SECOND;

const Signal = z.discriminatedUnion('type', [
  /** Each ICE restart is a new round, so that a late answer is not taken for the latest offer's. */
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string(), round: z.int() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
    sdpMLineIndex: z.int().nullable(),
  }),
  z.object({ type: z.literal('controls'), muted: z.boolean(), cameraOn: z.boolean() }),
  /** The sender's socket was away, so signals to it may have been lost. */
  z.object({ type: z.literal('back'), mediaLost: z.boolean() }),
]);
type Signal = z.infer<typeof Signal>;

export interface LinkOptions {
  devices: CallDevices;
  settings: RtcSettings;
  local: MediaStream;
  media: CallMedia;
  /** Only the caller ever offers, so offers never cross. */
  offers: boolean;
  send(signal: Signal): void;
  /** The relay's credentials are short-lived, and a restart opens new relays. */
  freshSettings(): Promise<RtcSettings | undefined>;
  controls(): Controls;
  onControls(theirs: Controls): void;
  onRemote(stream: MediaStream): void;
  onMedia(flowing: boolean): void;
}

/** The media between two phones. Any signal may be lost: the caller starts over until media flows. */
export interface Link {
  receive(data: SignalData): void;
  shareControls(): void;
  /** For when the socket is back. */
  resume(): void;
  close(): void;
}

export function openLink(options: LinkOptions): Link {
  const { local, offers, send } = options;
  const configured = (settings: RtcSettings): RTCConfiguration => ({ ...settings, bundlePolicy: 'max-bundle' });
  const peer = options.devices.createPeer(configured(options.settings));
  let round = 0;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve();

  const flowing = (): boolean => peer.connectionState === 'connected';
  const shareControls = (): void => send({ type: 'controls', ...options.controls() });

  /** A step that fails is made good by the next round, or the call's own deadline ends it. */
  function inTurn(step: () => Promise<void>): void {
    queue = queue.then(() => (closed ? undefined : step())).catch(() => undefined);
  }

  async function describe(type: 'offer' | 'answer', description: RTCSessionDescriptionInit): Promise<void> {
    // Sent first, because setting it starts the candidates, which must not overtake it.
    send({ type, sdp: description.sdp ?? '', round });
    await peer.setLocalDescription(description);
  }

  async function renewSettings(): Promise<void> {
    const settings = await options.freshSettings();
    if (settings && !closed) peer.setConfiguration(configured(settings));
  }

  function offerIn(ms: number): void {
    clearTimeout(timer);
    if (offers && !closed) timer = setTimeout(offer, ms);
  }

  function offer(): void {
    offerIn(NEXT_RESTART);
    inTurn(async () => {
      const iceRestart = round > 0;
      if (iceRestart) await renewSettings();
      round++;
      await describe('offer', await peer.createOffer({ iceRestart }));
      if (flowing()) clearTimeout(timer);
    });
  }

  async function take(signal: Signal): Promise<void> {
    switch (signal.type) {
      case 'offer':
        if (offers) return;
        round = signal.round;
        if (round > 1) await renewSettings();
        await peer.setRemoteDescription({ type: 'offer', sdp: signal.sdp });
        return describe('answer', await peer.createAnswer());
      case 'answer':
        if (offers && signal.round === round) await peer.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
        return;
      case 'candidate':
        return peer.addIceCandidate(signal);
      case 'controls':
        return options.onControls({ muted: signal.muted, cameraOn: signal.cameraOn });
      case 'back':
        if (signal.mediaLost) offerIn(0);
        return shareControls();
    }
  }

  peer.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
  };
  peer.ontrack = ({ streams: [stream] }) => stream && options.onRemote(stream);
  peer.onconnectionstatechange = () => {
    if (closed) return;
    if (flowing()) {
      clearTimeout(timer);
      shareControls();
    } else if (['disconnected', 'failed'].includes(peer.connectionState)) offerIn(FIRST_RESTART);
    options.onMedia(flowing());
  };

  for (const track of local.getTracks()) peer.addTrack(track, local);
  if (offers) {
    if (options.media === 'video' && local.getVideoTracks().length === 0)
      peer.addTransceiver('video', { direction: 'recvonly' });
    offer();
  }

  return {
    receive(data) {
      const { data: signal } = Signal.safeParse(data);
      if (signal) inTurn(() => take(signal));
    },
    shareControls,
    resume() {
      if (!flowing()) offerIn(0);
      send({ type: 'back', mediaLost: !flowing() });
      shareControls();
    },
    close() {
      closed = true;
      clearTimeout(timer);
      peer.close();
    },
  };
}
