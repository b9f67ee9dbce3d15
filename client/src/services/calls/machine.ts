import { RING_TIME, type Call, type CallMedia, type NameCard, type RtcSettings } from '@tds/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../connection/api-error';
import type { AppSocket } from '../connection/socket';
import { Line, type Switch } from './line';
import { NO_CALL, type CallDevices, type CallPhase, type CallView } from './view';

type Socket = Pick<AppSocket, 'emit' | 'onPush' | 'onConnect'>;
type Farewell = 'call:end' | 'call:decline';

export interface CallMachine {
  view: StoreApi<CallView>;
  /** Listens for calls. Returns the function that stops, and hangs up. */
  run(): () => void;
  dial(person: NameCard, media: CallMedia): Promise<void>;
  answer(): Promise<void>;
  /** Cancels, declines or ends, as the phase has it. */
  hangUp(): void;
  flip(name: Switch): void;
  bringToFront(inFront: boolean): void;
}

export function createCallMachine({ emit, onPush, onConnect }: Socket, devices: CallDevices): CallMachine {
  const view = createStore<CallView>(() => NO_CALL);
  const newLine = (): Line => new Line(devices, view, giveUp);
  let line = newLine();
  /** Calls that are over here. If the server says that one goes on, it missed the farewell and gets it again. */
  const left = new Map<string, Farewell>();
  /** An invitation that was given up before its acknowledgement came, and that may yet reach the server. */
  let abandoned: { calleeId?: string; until: number } = { until: 0 };
  const heardWhileDialing: Call[] = [];

  const phaseIs = (...phases: CallPhase[]): boolean => phases.includes(view.getState().phase);
  const ignore = (): undefined => undefined;

  function begin(phase: CallPhase, person: NameCard, media: CallMedia, callId?: string): Line {
    line.close();
    line = Object.assign(newLine(), { callId });
    view.setState({ ...NO_CALL, phase, person, media, inFront: phase !== 'elsewhere' }, true);
    line.enter(phase);
    return line;
  }

  /** With an ending, the Call screen, or the bar of a hidden call, stays to show it. */
  function finish(ending?: Pick<CallView, 'outcome' | 'refusal' | 'lacking'>): void {
    const { person, media, inFront } = view.getState();
    line.close();
    line = newLine();
    view.setState(ending ? { ...NO_CALL, ...ending, phase: 'ended', person, media, inFront } : NO_CALL, true);
    heardWhileDialing.splice(0).forEach(learn);
  }

  function leave(callId: string, farewell: Farewell): void {
    left.set(callId, farewell);
    emit(farewell, { callId }).catch(ignore);
  }

  function abandon(): void {
    abandoned = { calleeId: view.getState().person?.id, until: Date.now() + RING_TIME };
  }

  function hangUp(): void {
    const unanswered = phaseIs('incoming', 'answering') && !line.local;
    if (line.callId) leave(line.callId, unanswered ? 'call:decline' : 'call:end');
    else if (line.local) abandon();
    finish(line.link ? { outcome: 'ended' } : undefined);
  }

  function giveUp(): void {
    if (phaseIs('incoming')) return finish();
    if (line.callId) leave(line.callId, line.local ? 'call:end' : 'call:decline');
    finish({ outcome: phaseIs('ringing') ? 'missed' : 'lost' });
  }

  async function check(callId: string): Promise<RtcSettings | undefined> {
    const { call, rtc } = await emit('call:check', { callId });
    learn(call);
    return rtc;
  }

  function connect(callId: string, offers: boolean): void {
    line.connect({
      offers,
      send: (data) => void emit('call:signal', { callId, data }).catch(ignore),
      freshSettings: () => check(callId),
    });
  }

  /** The server allows a driver one call, so whatever this device held before is over. */
  function learnOfAnother({ id, state, person, callerId, calleeId, media }: Call): void {
    if (!person) return;
    const outgoing = person.id !== callerId;
    if (outgoing && abandoned.calleeId === calleeId && Date.now() < abandoned.until) return leave(id, 'call:end');
    begin(state === 'ringing' && !outgoing ? 'incoming' : 'elsewhere', person, media, id);
  }

  function learn(call: Call): void {
    const { id, state } = call;
    if (state !== 'ringing' && state !== 'connected') left.set(id, 'call:end');
    const farewell = left.get(id);
    if (phaseIs('dialing')) heardWhileDialing.push(call);
    else if (state !== 'ringing' && state !== 'connected') {
      if (id === line.callId) finish(phaseIs('incoming', 'elsewhere') ? undefined : { outcome: state });
    } else if (farewell) leave(id, farewell);
    else if (id !== line.callId) learnOfAnother(call);
    else if (state === 'connected' && phaseIs('ringing')) connect(id, true);
    else if (state === 'connected' && phaseIs('incoming', 'answering')) {
      if (line.local) void accept(line, id);
      else learnOfAnother(call);
    }
  }

  async function dial(person: NameCard, media: CallMedia): Promise<void> {
    if (!phaseIs('idle', 'ended')) return view.setState({ inFront: true });
    const own = begin('dialing', person, media);
    const hasMicrophone = await own.capture();
    if (own.closed) return;
    if (!hasMicrophone) return finish({ outcome: 'failed', lacking: 'microphone' });
    try {
      const { call, rtc } = await emit('call:invite', { calleeId: person.id, media });
      abandoned.until = 0;
      if (own.closed) return leave(call.id, 'call:end');
      Object.assign(own, { callId: call.id, settings: rtc }).enter('ringing');
      for (const heard of heardWhileDialing.splice(0)) if (heard.id === call.id) learn(heard);
    } catch (error) {
      if (own.closed) return;
      const { code, message } = error as ApiError;
      if (code === 'offline') abandon();
      finish({ outcome: 'failed', refusal: message });
    }
  }

  /** Without a signal the answer waits for the socket to return. The server takes a repeat. */
  async function accept(own: Line, callId: string): Promise<void> {
    if (own.accepting) return;
    own.accepting = true;
    try {
      own.settings = (await emit('call:accept', { callId })).rtc;
      if (!own.closed) connect(callId, false);
    } catch (error) {
      const { code, message } = error as ApiError;
      if (own.closed || code === 'offline') return;
      finish({ outcome: 'failed', refusal: message });
    } finally {
      own.accepting = false;
    }
  }

  async function answer(): Promise<void> {
    const own = line;
    if (!phaseIs('incoming') || !own.callId) return;
    own.enter('answering', { lacking: undefined });
    const hasMicrophone = await own.capture();
    if (own.closed) return;
    if (hasMicrophone) await accept(own, own.callId);
    else own.enter('incoming', { lacking: 'microphone' });
  }

  function resume(): void {
    if (!line.callId) return;
    if (phaseIs('answering') && line.local) void accept(line, line.callId);
    check(line.callId).catch(ignore);
    line.link?.resume();
  }

  function run(): () => void {
    const stops = [
      onPush('call:incoming', learn),
      onPush('call:state', learn),
      onPush('call:signal', ({ callId, data }) => callId === line.callId && line.receive(data)),
      onConnect(resume),
    ];
    return () => {
      for (const stop of stops) stop();
      heardWhileDialing.length = 0;
      if (line.local) hangUp();
      finish();
      left.clear();
    };
  }

  return {
    view,
    run,
    dial,
    answer,
    hangUp,
    flip: (name) => line.flip(name),
    bringToFront: (inFront) => (phaseIs('ended') ? finish() : view.setState({ inFront })),
  };
}
