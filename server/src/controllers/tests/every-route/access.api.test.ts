import { events, fillPath, refusals, routes } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend, hostActivity, report, say, STOP } from '../../../../testing/safety';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });

/** How each caller stands to a host, in the order of the columns below. */
const CALLERS = [
  'signed out',
  'stranger',
  'friend',
  'blocked',
  'guest',
  'former guest',
  'suspended',
  'deleted',
  'moderator',
];

const everybody = (status) => CALLERS.map(() => status);
const accounts = (ok) => [401, ok, ok, ok, ok, ok, ok, 401, ok];
const active = (ok) => [401, ok, ok, ok, ok, ok, 403, 401, ok];
const unblocked = (ok) => [401, ok, ok, 404, ok, ok, 403, 401, ok];
const guests = (ok) => [401, 404, 404, 404, ok, 404, 403, 401, 404];
const sharers = (ok) => [401, 403, 403, 404, ok, 403, 403, 401, 403];
const friends = (ok, others) => [401, others, ok, others, others, others, 403, 401, others];
const moderators = (ok) => [401, 403, 403, 403, 403, 403, 403, 401, ok];
/** The blocked caller was a guest. So the block revoked the link, and left them a closed chat to report. */
const butBlocked = (status, statuses) => statuses.with(CALLERS.indexOf('blocked'), status);

const DRAFT = { title: 'Coffee', category: 'coffee', ...STOP, startAt: 'now', durationMin: 60 };
const PLAN = { places: [STOP], from: '2027-01-07', to: '2027-01-08' };

/** Rows run from the top, so those that change how the caller stands come last. */
function rows({ host, third, activity, message, request, reports, call, key, plan }: any = {}) {
  const onActivity = { params: { id: activity?.id } };
  const onThird = { params: { id: activity?.id, userId: third?.id } };
  const onChat = { params: { id: activity?.chatGroupId } };
  const onRequest = { params: { id: request?.id } };
  const onCall = { body: { callId: call?.id } };
  return {
    health: [everybody(200)],
    serverInfo: [everybody(200)],
    requestSignInMail: [everybody(202), { body: { email: 'new@example.com' } }],
    signIn: [everybody(401), { body: { provider: 'email', token: 'wrong' } }],
    signInLinkOwner: [everybody(404), { body: { token: 'wrong' } }],
    termsPage: [everybody(200)],
    privacyPage: [everybody(200)],
    supportPage: [everybody(200)],
    deleteAccountPage: [everybody(200)],
    appleAppLinks: [everybody(404)],
    androidAppLinks: [everybody(404)],
    unsubscribePage: [everybody(404), { params: { userId: host?.id, key: 'wrong' } }],
    unsubscribe: [everybody(404), { params: { userId: host?.id, key: 'wrong' } }],
    previewLink: [butBlocked(404, everybody(200)), { body: { key } }],
    getPhoto: [everybody(404), { params: { id: 'nothing' } }],
    catchUp: [accounts(200)],
    settleIntent: [accounts(200), { body: { subject: 'me', number: 1 } }],
    getMe: [accounts(200)],
    updateMe: [active(200), { body: { bio: 'Hello' } }],
    setPhoto: [active(400), { body: new FormData() }],
    removePhoto: [active(200)],
    reportLocation: [active(204), { body: STOP }],
    nearby: [active(200)],
    getPerson: [unblocked(200), { params: { id: host?.id } }],
    geocode: [active(200), { query: '?q=Walcott' }],
    reverse: [active(200), { query: '?lat=41&lng=-90' }],
    stops: [active(200), { query: '?bbox=-91,41,-90,42' }],
    mapSources: [active(200)],
    conversations: [active(200)],
    messages: [guests(200), onChat],
    markRead: [guests(204), { ...onChat, body: { seq: 1 } }],
    'conversation:read': [guests(200), { body: { conversationId: activity?.chatGroupId, seq: 1 } }],
    'message:send': [guests(200), { body: { conversationId: activity?.chatGroupId, body: 'Hi', clientId: 'one' } }],
    'call:check': [friends(200, 404), onCall],
    'call:accept': [friends(200, 404), onCall],
    'call:signal': [friends(200, 404), { body: { callId: call?.id, data: {} } }],
    'call:decline': [friends(409, 404), onCall],
    'call:end': [friends(200, 404), onCall],
    'call:invite': [friends(200, 403), { body: { calleeId: host?.id, media: 'audio' } }],
    report: [butBlocked(200, guests(200)), { body: { targetType: 'message', targetId: message?.id, reason: 'Rude' } }],
    notices: [active(200)],
    readNotices: [active(204)],
    findActivities: [active(200), { query: '?bbox=-91,41,-90,42' }],
    myActivities: [active(200)],
    publishActivity: [active(200), { body: { ...DRAFT, clientId: 'mine' } }],
    getPublication: [active(200), { params: { clientId: 'mine' } }],
    withdrawPublication: [active(204), { params: { clientId: 'mine' } }],
    createPlan: [active(200), { body: PLAN }],
    myPlans: [active(200)],
    planActivities: [active(404), { params: plan }],
    deletePlan: [active(204), { params: plan }],
    shareMe: [active(200)],
    revokeMyLink: [active(204)],
    shareActivity: [sharers(200), onActivity],
    inviteFriends: [sharers(200), { ...onActivity, body: { userIds: [third?.id] } }],
    revokeActivityLink: [unblocked(403), onActivity],
    openLink: [unblocked(200), { body: { key } }],
    acceptAsker: [unblocked(403), onThird],
    declineAsker: [unblocked(403), onThird],
    getActivity: [unblocked(200), onActivity],
    editActivity: [unblocked(403), { ...onActivity, body: { title: 'Taken over' } }],
    cancelActivity: [unblocked(403), onActivity],
    removeGuest: [unblocked(403), onThird],
    joinActivity: [unblocked(200), onActivity],
    leaveActivity: [unblocked(200), onActivity],
    friends: [active(200)],
    friendRequests: [active(200)],
    acceptFriendRequest: [active(404), onRequest],
    declineFriendRequest: [active(404), onRequest],
    cancelFriendRequest: [active(404), onRequest],
    sendFriendRequest: [unblocked(200), { body: { toId: host?.id } }],
    removeFriend: [active(200), { params: { userId: host?.id } }],
    blocks: [active(200)],
    block: [active(200), { body: { userId: host?.id } }],
    unblock: [active(200), { params: { userId: host?.id } }],
    closedChats: [active(200)],
    reportClosedChat: [active(404), { ...onChat, body: { reason: 'Rude' } }],
    blockClosedChat: [active(404), onChat],
    reportedTargets: [moderators(200)],
    reportedPhoto: [moderators(404), { params: { ...reports?.[0], photoId: 'nothing' } }],
    openReports: [moderators(200)],
    dismissReport: [moderators(200), { params: reports?.[0] }],
    removeReported: [moderators(200), { params: reports?.[1] }],
    suspendReported: [moderators(200), { params: reports?.[2] }],
    suspensions: [moderators(200)],
    liftSuspension: [moderators(200), { params: { userId: third?.id } }],
    withdrawLocation: [accounts(204)],
    signOut: [accounts(204), { secondSession: true }],
    signOutOthers: [accounts(204)],
    deleteAccount: [accounts(202)],
  };
}

async function stage(kind) {
  const [host, third] = [await server.driver({ at: STOP }), await server.driver({ at: STOP })];
  const moderator = await server.driver({ email: 'mod@example.com' });
  let caller = kind === 'moderator' ? moderator : await server.driver({ at: STOP });
  let second = await server.driver({ email: caller.email });
  const inActivity = !['stranger', 'friend', 'moderator'].includes(kind);
  const activity = await hostActivity(host, inActivity ? [third, caller] : [third]);
  const message = await say(host, activity.chatGroupId, 'Welcome');
  const request = (await host.post('/friend-requests', { toId: third.id })).body;
  const reports = [];
  for (const { id } of [await server.driver(), await server.driver(), third])
    reports.push((await report(host, 'user', id)).body);
  const { key } = (await host.post(`/activities/${activity.id}/link`)).body;
  const plan = (await host.post('/plans', PLAN)).body;
  if (kind === 'signed out') caller = second = { ...server.visitor, connect: () => server.connect('') };
  if (kind === 'friend') await befriend(caller, host);
  if (kind === 'guest') await befriend(caller, third);
  if (kind === 'blocked') await host.post('/blocks', { userId: caller.id });
  if (kind === 'former guest') await caller.post(`/activities/${activity.id}/leave`);
  if (kind === 'deleted') await caller.delete('/me');
  if (kind === 'suspended')
    await moderator.post(`/moderation/reports/${(await report(host, 'user', caller.id)).body.id}/suspend`);
  const callee = kind === 'friend' ? caller : await server.driver();
  if (callee !== caller) await befriend(callee, host);
  const { call } = await (await host.connect()).emitWithAck('call:invite', { calleeId: callee.id, media: 'audio' });
  return { caller, second, host, third, activity, message, request, reports, call, key, plan };
}

async function statusOf(caller, name, { params, query = '', body }) {
  if (name in events) {
    const { error } = await caller.connect().then(
      (socket) => socket.emitWithAck(name, body),
      ({ data }) => ({ error: data }),
    );
    return error ? refusals[error.code][0] : 200;
  }
  const { method, path } = routes[name];
  return (await caller[method.toLowerCase()](fillPath(path, params) + query, body)).status;
}

test('every route and socket event has a row', () => {
  expect(Object.keys(rows()).sort()).toEqual(Object.keys({ ...routes, ...events }).sort());
});

test.each(CALLERS)('what a caller gets: %s', async (kind) => {
  const scene = await stage(kind);
  const [got, wanted] = [{}, {}];
  for (const [name, [statuses, request = {}]] of Object.entries<any>(rows(scene))) {
    wanted[name] = statuses[CALLERS.indexOf(kind)];
    got[name] = await statusOf(request.secondSession ? scene.second : scene.caller, name, request);
  }
  expect(got).toEqual(wanted);
  // Deleting somebody else's run is answered like deleting one that is gone, and does nothing.
  expect((await scene.host.get('/plans')).body.plans).toEqual([scene.plan]);
});
