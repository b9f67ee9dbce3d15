import { MINUTE, REPORT_INTERVAL, SQUARE_KM, type Square } from '@tds/contract';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { api, ApiError } from '../api';
import { queryClient } from '../queries';
import { onSessionEnd, session } from '../session';
import { stored } from '../stored';
import { readSafeguards } from './safeguards';
import { readSquare } from './sensor';

/** More often than points are sent, so that a private place or a lost permission is noticed soon. */
const CHECK_INTERVAL = MINUTE;

export interface LocationStatus {
  standing: 'checking' | 'located' | 'denied' | 'unavailable' | 'private';
  /** What the server could not be told. It is tried again at the next check. */
  failed: 'report' | 'withdrawal' | null;
}

/** The phone is sending no point, by the driver's own choice. */
export function isPaused({ standing }: LocationStatus): boolean {
  return standing === 'denied' || standing === 'private';
}

const UNCHECKED: LocationStatus = { standing: 'checking', failed: null };
export const locationStatus = createStore<LocationStatus>(() => UNCHECKED);
onSessionEnd(() => locationStatus.setState(UNCHECKED));

/** `sideKm` is the size of the square that the server may hold from this phone, or null once it holds none. */
const sent = stored('location-sent', { at: 0, sideKm: null as number | null });

function inForeground(): boolean {
  return AppState.currentState !== 'background';
}

async function refreshDistances(): Promise<void> {
  // A first fetch that is still under way would be kept, though it was asked before the change.
  await queryClient.cancelQueries({ queryKey: ['nearby'] });
  for (const key of ['nearby', 'person', 'activities']) void queryClient.invalidateQueries({ queryKey: [key] });
}

/** Resolves to whether the server is rid of this phone's point. */
async function withdraw(): Promise<boolean> {
  if (sent.getState().sideKm === null) return true;
  try {
    await api.withdrawLocation();
  } catch {
    return false;
  }
  sent.setState({ sideKm: null });
  await refreshDistances();
  return true;
}

/** Resolves to false if a point was due and did not arrive. */
async function report({ centre, sideKm }: Square): Promise<boolean> {
  const before = sent.getState();
  // The absolute value, so that a clock set far back does not stop the reports.
  if (Math.abs(Date.now() - before.at) < REPORT_INTERVAL || !inForeground()) return true;
  // Noted first: the point may arrive even if its answer does not.
  sent.setState({ at: Date.now(), sideKm: Math.min(sideKm, before.sideKm ?? sideKm) });
  try {
    await api.reportLocation({ body: centre });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'offline') sent.setState({ at: before.at });
    return false;
  }
  sent.setState({ sideKm });
  await refreshDistances();
  return true;
}

/** Wide blur acts at once, with or without a fix, although the next point has to wait for its turn. */
async function holdsFinerThanChosen(): Promise<boolean> {
  const safeguards = await readSafeguards().catch(() => null);
  return safeguards?.wideBlur === true && sent.getState().sideKm === SQUARE_KM.usual;
}

async function check(): Promise<void> {
  const { token } = session.getState();
  if (!token || !inForeground()) return;
  await sent.loaded;
  const reading = await readSquare('fresh');
  if (session.getState().token !== token) return;

  let failed: LocationStatus['failed'] = null;
  const mustWithdraw = reading === 'denied' || reading === 'private' || (await holdsFinerThanChosen());
  if (mustWithdraw && !(await withdraw())) failed = 'withdrawal';
  else if (typeof reading !== 'string' && !(await report(reading))) failed = 'report';
  if (session.getState().token === token)
    locationStatus.setState({ standing: typeof reading === 'string' ? reading : 'located', failed });
}

let queue: Promise<void> = Promise.resolve();

/** Brings the server in line with where the phone is. Checks run in turn, so a point never overtakes its withdrawal. */
export function syncLocation(): Promise<void> {
  queue = queue.then(check, check);
  return queue;
}

/** Returns the function that stops it. */
export function startReporting(): () => void {
  const sync = (): void => void syncLocation();
  const timer = setInterval(sync, CHECK_INTERVAL);
  // After a withdrawal nobody sees the driver, so the next point goes the moment that it may.
  let due: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = sent.subscribe(({ at, sideKm }) => {
    clearTimeout(due);
    const wait = at + REPORT_INTERVAL - Date.now();
    if (sideKm === null && wait > 0) due = setTimeout(sync, wait);
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync());
  sync();
  return () => {
    clearInterval(timer);
    clearTimeout(due);
    stopWatching();
    foreground.remove();
  };
}
