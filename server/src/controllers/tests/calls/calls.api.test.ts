import { CALL_ABSENCE, DAY, DECLINES, ERASURE_DAYS, RING_TIME, SECOND } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { dial, friendsOnline, online, ring, statesHeard, talk } from '../../../../testing/calls';
import { testServer } from '../../../../testing/harness';
import { befriend, report } from '../../../../testing/safety';
import { sweepCalls } from '../../../model/calls/ending';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });

async function pass(ms) {
  server.advance(ms);
  await server.runJobs();
}

async function drop(driver) {
  driver.socket.close();
  await expect.poll(() => server.world.fanout.holds(driver.id)).toBe(false);
}

async function friendOf(driver) {
  const friend = await server.driver();
  await befriend(driver, friend);
  return online(friend);
}

const stateOf = async (driver, call) => (await driver.send('check', call)).call.state;
const missedCalls = async (driver) =>
  (await driver.get('/notices')).body.notices.filter(({ kind }) => kind === 'missed_call');

test('a call rings, connects and ends, and both are then free', async () => {
  const [ann, bo] = await friendsOnline(server);
  const { call, rtc } = await dial(ann, bo);
  expect(call).toMatchObject({ callerId: ann.id, calleeId: bo.id, media: 'video', state: 'ringing', endedAt: null });
  expect(rtc).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
  expect(await bo.heard('call:incoming')).toEqual([
    { ...call, person: { id: ann.id, displayName: 'Ann', photoUrl: null } },
  ]);
  const callId = call.id;
  expect((await ann.send('accept', { callId })).error.code).toBe('not_found');
  for (const time of ['first', 'repeat'])
    expect((await bo.send('accept', { callId })).call.state, time).toBe('connected');
  for (const driver of [bo, ann])
    expect((await driver.send('end', { callId })).call).toMatchObject({ state: 'ended', person: null });
  expect(await statesHeard(ann)).toEqual(['ringing', 'connected', 'ended']);
  expect(await statesHeard(bo)).toEqual(['connected', 'ended']);
  expect(await missedCalls(bo)).toEqual([]);
  expect((await dial(bo, ann)).call.state).toBe('ringing');
});

test('declining leaves no notice, and a caller who gives up leaves one', async () => {
  const [ann, bo] = await friendsOnline(server);
  for (const event of ['decline', 'end'])
    expect((await bo.send(event, await ring(ann, bo))).call.state).toBe('declined');
  expect(await missedCalls(bo)).toEqual([]);
  const call = await ring(ann, bo);
  await ann.send('end', call);
  expect((await bo.send('accept', call)).error.code).toBe('call_closed');
  expect(await missedCalls(bo)).toMatchObject([{ person: { id: ann.id } }]);
});

test.each([
  ['an hour has passed', () => server.advance(DECLINES.perMs)],
  ['they call back', async (ann, bo) => bo.send('end', await ring(bo, ann))],
])('a friend who keeps declining is not rung again until %s', async (_, relent) => {
  const [ann, bo] = await friendsOnline(server);
  for (let tries = 0; tries < DECLINES.count; tries++) await bo.send('decline', await ring(ann, bo));
  server.advance(SECOND);
  expect((await dial(ann, bo)).error).toMatchObject({ code: 'too_fast', retryAfter: DECLINES.perMs / SECOND - 1 });
  expect(await bo.heard('call:incoming')).toHaveLength(DECLINES.count);
  await relent(ann, bo);
  expect((await dial(ann, bo)).call.state).toBe('ringing');
});

test('a stranger, a blocker, oneself and nobody are refused alike', async () => {
  const [ann, bo] = await friendsOnline(server);
  await bo.post('/blocks', { userId: ann.id });
  for (const callee of [await server.driver(), bo, ann, { id: 'nobody' }])
    expect(await dial(ann, callee)).toEqual({ error: { code: 'not_friends', message: 'You can only call friends' } });
});

test('a friend who has inherited a block can neither call nor be rung, and the blocker sees no change', async () => {
  const [ann, blocked] = [await online(await server.driver()), await server.driver({ email: 'pest@example.com' })];
  const heir = await online(await server.driver({ email: 'pest+2@example.com' }));
  for (const friend of [blocked, heir]) await befriend(ann, friend);
  await ann.post('/blocks', { userId: blocked.id });
  expect((await dial(heir, ann)).error.code).toBe('not_friends');
  await ring(ann, heir);
  await pass(RING_TIME);
  expect(await statesHeard(ann)).toEqual(['ringing', 'missed']);
  expect(JSON.stringify(ann.socket.heard)).not.toContain('unheard');
  expect([await heir.heard('call:incoming'), await statesHeard(heir), await missedCalls(heir)]).toEqual([[], [], []]);
});

describe('one call at a time', () => {
  test('a driver who rings or talks is busy, both ways', async () => {
    const [ann, bo] = await friendsOnline(server);
    const cy = await friendOf(bo);
    const call = await ring(ann, bo);
    expect((await dial(cy, bo)).error).toEqual({ code: 'busy', message: 'They are on another call' });
    await bo.send('accept', call);
    expect((await dial(bo, cy)).error).toEqual({ code: 'busy', message: 'You are already on a call' });
    expect(await cy.heard('call:incoming')).toEqual([]);
    expect(await missedCalls(cy)).toEqual([]);
  });

  test('a friend who is on another call gets one missed call for all tries, and talks on', async () => {
    const [ann, bo] = await friendsOnline(server);
    const cy = await friendOf(bo);
    const call = await talk(ann, bo);
    for (const time of [1, 2]) expect((await dial(cy, bo)).error.code, `try ${time}`).toBe('busy');
    expect(await missedCalls(bo)).toMatchObject([{ person: { id: cy.id }, count: 2 }]);
    expect([await statesHeard(bo), await stateOf(bo, call)]).toEqual([['connected'], 'connected']);
    expect((await dial(cy, await friendOf(cy))).call.state).toBe('ringing');
  });

  test('of simultaneous invitations, crossed or in a circle, exactly one rings', async () => {
    const [ann, bo] = await friendsOnline(server);
    const cy = await friendOf(bo);
    await befriend(cy, ann);
    const invitations = [ann, bo, cy].flatMap((from, _, all) =>
      all.filter((to) => to !== from).map((to) => [from, to]),
    );
    for (let round = 0; round < 10; round++) {
      const answers = await Promise.all(invitations.map(([from, to]) => dial(from, to)));
      expect(
        answers
          .map(({ call, error }) => call?.state ?? error.code)
          .sort()
          .join(),
      ).toBe('busy,'.repeat(5) + 'ringing');
      const winner = answers.findIndex(({ call }) => call);
      await invitations[winner][0].send('end', { callId: answers[winner].call.id });
    }
  });
});

describe('time', () => {
  test('an unanswered call is missed after 45 seconds, once, however many processes sweep', async () => {
    const [ann, bo] = await friendsOnline(server);
    const call = await ring(ann, bo);
    await pass(RING_TIME - 1);
    expect(await stateOf(ann, call)).toBe('ringing');
    server.advance(1);
    expect((await bo.send('accept', call)).error.code).toBe('call_closed');
    await Promise.all([1, 2, 3].map(() => sweepCalls(server.world)));
    await server.runJobs();
    expect(await statesHeard(ann)).toEqual(['ringing', 'missed']);
    expect(await missedCalls(bo)).toHaveLength(1);
  });

  test('an offline friend rings like any other, and learns of the call on connecting', async () => {
    const [ann, away] = await friendsOnline(server);
    await drop(away);
    const call = await ring(ann, away);
    await pass(RING_TIME - 1);
    const bo = await online(away);
    await expect.poll(() => bo.heard('call:incoming')).toMatchObject([{ id: call.callId }]);
    await bo.send('accept', call);
    await drop(bo);
    const again = await online(away);
    await expect.poll(() => statesHeard(again)).toEqual(['connected']);
  });

  test('a call outlasts a short cut, and ends when a side is gone for 30 seconds', async () => {
    const [ann, bo] = await friendsOnline(server);
    const call = await talk(ann, bo);
    await drop(bo);
    await pass(CALL_ABSENCE - 1);
    const back = await online(bo);
    await pass(DAY);
    expect(await stateOf(ann, call)).toBe('connected');
    await drop(back);
    await online(await server.driver({ email: bo.email }));
    await pass(CALL_ABSENCE);
    expect(await stateOf(ann, call)).toBe('ended');
  });

  test.each([ring, talk])('a call from when the clock was a day ahead keeps nobody busy (%#)', async (start) => {
    const [ann, bo] = await friendsOnline(server);
    server.advance(DAY);
    await start(ann, bo);
    await drop(bo);
    await pass(-DAY);
    expect((await dial(ann, bo)).call.state).toBe('ringing');
  });

  test('the ringing stops when the caller is gone', async () => {
    const [ann, bo] = await friendsOnline(server);
    await ring(ann, bo);
    await drop(ann);
    await pass(CALL_ABSENCE);
    expect(await statesHeard(bo)).toEqual(['ended']);
    expect(await missedCalls(bo)).toHaveLength(1);
  });
});

test('of two devices one answers, and the other can neither take, decline nor overhear the call', async () => {
  const [ann, phone] = await friendsOnline(server);
  const tablet = await online(await server.driver({ email: phone.email }));
  const call = await ring(ann, phone);
  const answers = await Promise.all([phone, tablet].map((device) => device.send('accept', call)));
  const [winner, loser] = answers[0].call ? [phone, tablet] : [tablet, phone];
  expect(answers.filter(({ error }) => error?.code === 'call_closed')).toHaveLength(1);
  expect(await statesHeard(loser)).toContain('connected');
  for (const event of ['decline', 'signal'])
    expect((await loser.send(event, { ...call, data: {} })).error.code).toBe('call_closed');
  expect(await loser.send('check', call)).not.toHaveProperty('rtc');
  await ann.send('signal', { ...call, data: 'hello' });
  expect([await winner.heard('call:signal'), await loser.heard('call:signal')]).toEqual([
    [{ ...call, data: 'hello' }],
    [],
  ]);
});

describe.each([
  ['a block', (ann, bo) => ann.post('/blocks', { userId: bo.id })],
  ['a removal', (ann, bo) => ann.delete(`/friends/${bo.id}`)],
  ['a deletion', (ann) => ann.delete('/me')],
  [
    'a suspension',
    async (ann, bo) => {
      const moderator = await server.driver({ email: 'mod@example.com' });
      await moderator.post(`/moderation/reports/${(await report(bo, 'user', ann.id)).body.id}/suspend`);
    },
  ],
])('%s', (_, part) => {
  test.each([ring, talk])('ends the call at once, without a name or a notice (%#)', async (start) => {
    const [ann, bo] = await friendsOnline(server);
    const call = await start(ann, bo);
    await part(ann, bo);
    expect((await bo.heard('call:state')).at(-1)).toMatchObject({ state: 'ended', person: null });
    expect((await bo.send('signal', { ...call, data: {} })).error.code).toBe('call_closed');
    expect(await missedCalls(bo)).toEqual([]);
    expect((await dial(bo, ann)).error.code).toBe('not_friends');
    expect((await dial(bo, await friendOf(bo))).call.state).toBe('ringing');
  });

  test('leaves no call behind when it meets an invitation', async () => {
    const [ann, bo] = await friendsOnline(server);
    await Promise.all([part(ann, bo), dial(bo, ann)]);
    expect((await dial(bo, await friendOf(bo))).call.state).toBe('ringing');
  });
});

test('removing one friend leaves a call with another alone', async () => {
  const [ann, bo] = await friendsOnline(server);
  const cy = await friendOf(ann);
  const call = await talk(ann, bo);
  await ann.delete(`/friends/${cy.id}`);
  expect(await stateOf(ann, call)).toBe('connected');
});

test('the record of a call goes with either account, and otherwise after 30 days', async () => {
  const [[ann, bo], [cy, di]] = [await friendsOnline(server), await friendsOnline(server)];
  const [erased, kept] = [await talk(ann, bo), await talk(cy, di)];
  await cy.send('end', kept);
  await bo.delete('/me');
  await pass(ERASURE_DAYS * DAY);
  expect((await ann.send('check', erased)).error.code).toBe('not_found');
  expect(await stateOf(cy, kept)).toBe('ended');
  await pass(30 * DAY);
  expect((await cy.send('check', kept)).error.code).toBe('not_found');
});
