import { createApi, type Api, type Bearer } from '../connection/api';
import type { Clock } from '../connection/clock';
import { createQueries, type Queries } from '../connection/queries';
import type { AppSocket } from '../connection/socket';
import type { Device } from '../device/device';
import type { OwnReplica } from '../replica/replica';
import type { Stores } from '../storage/stores';
import { createFeedback, type Feedback } from './feedback';

/** What every screen has, signed in or not. */
export interface Visit {
  device: Device;
  api: Api;
  queries: Queries;
  feedback: Feedback;
}

/** The parts of a session on which the areas build. */
export interface Core extends Visit {
  stores: Stores;
  clock: Clock;
  socket: AppSocket;
  replica: OwnReplica;
}

export function createVisit(device: Device, bearer?: Bearer): Visit {
  const api = createApi(device.serverUrl, bearer);
  return { device, api, queries: createQueries(api), feedback: createFeedback() };
}
