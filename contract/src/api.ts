import type { z } from 'zod';
import { generalRefusals, type Problem } from './core/problem';
import { activityRefusals, activityRoutes, type ActivityPushes } from './routes/activities';
import { callEvents, callRefusals, type CallPushes } from './routes/calls';
import { chatEvents, chatRefusals, chatRoutes, type ChatPushes } from './routes/chat';
import { friendRefusals, friendRoutes, type FriendPushes } from './routes/friends';
import { intentRefusals, intentRoutes } from './routes/intents';
import { linkRoutes } from './routes/links';
import { noticeRoutes, type NoticePushes } from './routes/notices';
import { pageRoutes } from './routes/pages';
import { peopleRoutes } from './routes/people';
import { placeRoutes } from './routes/places';
import { planRefusals, planRoutes } from './routes/plans';
import { profileRefusals, profileRoutes, type ProfilePushes } from './routes/profile';
import { replicaRoutes, type ReplicaPushes } from './routes/replica';
import { safetyRefusals, safetyRoutes } from './routes/safety';
import { serviceRoutes } from './routes/service';
import { signInRefusals, signInRoutes } from './routes/sign-in';

export const routes = {
  ...serviceRoutes,
  ...signInRoutes,
  ...profileRoutes,
  ...peopleRoutes,
  ...placeRoutes,
  ...activityRoutes,
  ...friendRoutes,
  ...chatRoutes,
  ...noticeRoutes,
  ...safetyRoutes,
  ...linkRoutes,
  ...planRoutes,
  ...replicaRoutes,
  ...intentRoutes,
  ...pageRoutes,
};
export type RouteName = keyof typeof routes;

export const refusals = {
  ...generalRefusals,
  ...signInRefusals,
  ...profileRefusals,
  ...activityRefusals,
  ...friendRefusals,
  ...chatRefusals,
  ...callRefusals,
  ...safetyRefusals,
  ...planRefusals,
  ...intentRefusals,
};
export type RefusalCode = keyof typeof refusals;

/** What a client may send on the socket. */
export const events = { ...chatEvents, ...callEvents };
export type EventName = keyof typeof events;
export type EventInput<E extends EventName> = z.input<(typeof events)[E]['input']>;
export type ParsedEventInput<E extends EventName> = z.output<(typeof events)[E]['input']>;
export type EventOutput<E extends EventName> = z.output<(typeof events)[E]['output']>;
export type Acknowledgement<E extends EventName> = EventOutput<E> | { error: Problem };

/** What the server sends on the socket, by event name. */
export type Pushes = ActivityPushes &
  FriendPushes &
  ChatPushes &
  CallPushes &
  NoticePushes &
  ProfilePushes &
  ReplicaPushes;
export type PushName = keyof Pushes;
