import type { CallMedia, NameCard } from '@tds/contract';

export type CallPhase =
  | 'idle'
  /** Opening the microphone, then waiting for the server to take the invitation. */
  | 'dialing'
  | 'ringing'
  | 'incoming'
  | 'answering'
  | 'connecting'
  | 'talking'
  | 'reconnecting'
  /** The driver's call is on another device, or its media went when the app closed. It can only be ended. */
  | 'elsewhere'
  | 'ended';

/** What each side tells the other of its buttons. */
export interface Controls {
  muted: boolean;
  cameraOn: boolean;
}

/** All that the Call screen shows. */
export interface CallView extends Controls {
  phase: CallPhase;
  person?: NameCard;
  media: CallMedia;
  /** False while the call goes on behind the other screens. */
  inFront: boolean;
  speakerOn: boolean;
  theirs: Controls;
  /** What the phone would not open. A call goes on without a camera, but not without a microphone. */
  lacking?: 'microphone' | 'camera';
  local?: MediaStream;
  remote?: MediaStream;
  talkingSince?: number;
  outcome?: 'ended' | 'missed' | 'declined' | 'lost' | 'failed';
  /** Why the call could not be made, in the server's words. */
  refusal?: string;
}

export const NO_CALL: CallView = {
  phase: 'idle',
  media: 'audio',
  inFront: false,
  muted: false,
  cameraOn: false,
  speakerOn: false,
  theirs: { muted: false, cameraOn: false },
};

export type RingTone = 'incoming' | 'ringing';

/** The phone's or the browser's side of a call. */
export interface CallDevices {
  /** May give fewer tracks than were asked for. */
  capture(constraints: MediaStreamConstraints): Promise<MediaStream>;
  release(stream: MediaStream): void;
  createPeer(settings: RTCConfiguration): RTCPeerConnection;
  /** Returns the function that silences it. */
  ring(tone: RingTone): () => void;
  /** `onSpeaker` hears when the phone moves the sound by itself, as it does for a headset. */
  openSound(media: CallMedia, onSpeaker: (on: boolean) => void): CallSound;
}

export interface CallSound {
  startsOnSpeaker: boolean;
  play(remote: MediaStream): void;
  setSpeaker(on: boolean): void;
  close(): void;
}
