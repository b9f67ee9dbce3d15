import { CALL_ABSENCE, RING_TIME, SECOND, type RtcSettings, type SignalData } from '@tds/contract';
import type { StoreApi } from 'zustand/vanilla';
import { openMicrophone } from './capture';
import { openLink, type Link, type LinkOptions } from './link';
import type { CallDevices, CallPhase, CallSound, CallView } from './view';

/** The server ends a ring. This is for when its word does not arrive. */
const RING_PATIENCE = RING_TIME + 5 * SECOND;
const PATIENCE: Partial<Record<CallPhase, number>> = {
  ringing: RING_PATIENCE,
  incoming: RING_PATIENCE,
  answering: RING_PATIENCE,
  connecting: CALL_ABSENCE,
  reconnecting: CALL_ABSENCE,
};

export type Switch = 'muted' | 'cameraOn' | 'speakerOn';

/** All that one call holds on this device: microphone, camera, sound, timers and link. */
export class Line {
  callId?: string;
  settings?: RtcSettings;
  local?: MediaStream;
  link?: Link;
  accepting = false;
  /** Whatever was awaited must look here before it goes on: the driver may have hung up meanwhile. */
  closed = false;
  private sound?: CallSound;
  private silence?: () => void;
  private deadline?: ReturnType<typeof setTimeout>;
  /** Signals can overtake the acknowledgement of the answer. */
  private readonly early: SignalData[] = [];

  constructor(
    private readonly devices: CallDevices,
    private readonly view: StoreApi<CallView>,
    private readonly onOverdue: () => void,
  ) {}

  enter(phase: CallPhase, changes: Partial<CallView> = {}): void {
    this.leavePhase();
    if (phase === 'incoming' || phase === 'ringing') this.silence = this.devices.ring(phase);
    if (PATIENCE[phase]) this.deadline = setTimeout(this.onOverdue, PATIENCE[phase]);
    this.view.setState({ ...changes, phase });
  }

  /** Says whether there is a microphone. */
  async capture(): Promise<boolean> {
    const { media } = this.view.getState();
    const local = await openMicrophone(this.devices, media);
    if (!local) return false;
    if (this.closed) {
      this.devices.release(local);
      return false;
    }
    this.local = local;
    this.sound = this.devices.openSound(media, (speakerOn) => this.view.setState({ speakerOn }));
    const cameraOn = local.getVideoTracks().length > 0;
    const lacking = media === 'video' && !cameraOn ? 'camera' : undefined;
    this.view.setState({ local, cameraOn, lacking, speakerOn: this.sound.startsOnSpeaker });
    return true;
  }

  connect(signalling: Pick<LinkOptions, 'offers' | 'send' | 'freshSettings'>): void {
    const { devices, view, local, settings } = this;
    if (!local || !settings || this.link) return;
    this.enter('connecting');
    this.link = openLink({
      ...signalling,
      devices,
      settings,
      local,
      media: view.getState().media,
      controls: () => ({ muted: view.getState().muted, cameraOn: view.getState().cameraOn }),
      onControls: (theirs) => view.setState({ theirs }),
      onRemote: (remote) => {
        this.sound?.play(remote);
        view.setState({ remote });
      },
      onMedia: (flowing) => {
        const { phase, talkingSince = Date.now() } = view.getState();
        if (flowing) this.enter('talking', { talkingSince });
        else if (phase === 'talking') this.enter('reconnecting');
      },
    });
    for (const data of this.early.splice(0)) this.link.receive(data);
  }

  receive(data: SignalData): void {
    if (this.link) this.link.receive(data);
    else if (this.local) this.early.push(data);
  }

  flip(name: Switch): void {
    if (!this.local || this.closed) return;
    const on = !this.view.getState()[name];
    this.view.setState({ [name]: on });
    if (name === 'speakerOn') return this.sound?.setSpeaker(on);
    if (name === 'muted') for (const track of this.local.getAudioTracks()) track.enabled = !on;
    else for (const track of this.local.getVideoTracks()) track.enabled = on;
    this.link?.shareControls();
  }

  close(): void {
    if (this.closed) return;
    this.closed = true;
    this.leavePhase();
    this.link?.close();
    this.sound?.close();
    if (this.local) this.devices.release(this.local);
  }

  private leavePhase(): void {
    clearTimeout(this.deadline);
    this.silence?.();
    this.silence = undefined;
  }
}
