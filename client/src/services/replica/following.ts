import type { PushName } from '@tds/contract';
import { withMe } from '../accounts/amendments';
import { withNews } from '../activities/amendments';
import { receiveMessage, withReadMark } from '../chat/amendments';
import type { Stop } from '../device/device';
import { withNotice } from '../notices/amendments';
import type { Core } from '../session/core';

const TELL_OF_CHANGE: PushName[] = [
  'replica:changed',
  'activity:changed',
  'relation:changed',
  'notice:new',
  'messages:changed',
  'conversation:behind',
  'conversation:members',
];

/** Keeps the replica, and the answers on screen, in step with the server. */
export function followServer({ device, socket, replica, queries, clock }: Core): Stop[] {
  let connectedBefore = false;
  void replica.catchUp();
  return [
    replica.stop,
    device.onForeground(replica.catchUp),
    device.onSignal((back) => back && queries.retryFailed()),
    socket.onConnect(() => {
      void (connectedBefore ? replica.catchUpAfresh() : replica.catchUp());
      connectedBefore = true;
      queries.retryFailed();
    }),
    socket.link.subscribe(({ connected }) => {
      const { asOf, failure } = replica.state.getState();
      if (!connected && asOf !== null && !failure) replica.state.setState({ asOf: clock.now() });
    }),
    socket.onPush('me:changed', (me) => replica.amend(withMe(me))),
    replica.state.subscribe(
      ({ held }, before) => held?.me.located !== before.held?.me.located && queries.refresh('nearby'),
    ),
    socket.onPush('message:new', (message) => receiveMessage(replica, message)),
    socket.onPush('conversation:read', ({ conversationId, seq }) => replica.amend(withReadMark(conversationId, seq))),
    socket.onPush('activity:changed', ({ activityId, news }) => {
      if (news) replica.amend(withNews(activityId, news));
      queries.refresh('getActivity', 'findActivities');
    }),
    socket.onPush('notice:new', (notice) => replica.amend(withNotice(notice))),
    socket.onPush('relation:changed', () => queries.refresh('getPerson', 'nearby', 'getActivity', 'findActivities')),
    ...TELL_OF_CHANGE.map((event) => socket.onPush(event, replica.catchUp)),
  ];
}
