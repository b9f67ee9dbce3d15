import { Problem, routes } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asJson, asUrlPart, GENERATORS } from '../../../../testing/generated-input';
import { testServer } from '../../../../testing/harness';
import { befriend, hostActivity, report, say, STOP } from '../../../../testing/safety';

const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 8);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const AT_ONCE = Number(process.env.FUZZ_AT_ONCE ?? 1);
const TRIES_PER_ROUND = 3;
/** After these, the driver could only be told to sign in. */
const LAST = ['signOut', 'deleteAccount'];

const moderators = Array.from({ length: ROUNDS }, (_, round) => `moderator${round}@example.com`);
const server = testServer({ env: { MODERATOR_EMAILS: moderators.join() } });

/** A moderator with one of everything, so that generated input reaches the rules and not just a 404. */
async function scene(email) {
  const [self, friend, stranger, asker, blocker] = await Promise.all(
    [{ email }, {}, {}, {}, {}].map((more) => server.driver({ at: STOP, ...more })),
  );
  const direct = await befriend(self, friend);
  const [hosted, joined] = [await hostActivity(self, [friend, asker]), await hostActivity(stranger, [self])];
  const guarded = await hostActivity(self, [asker, stranger], { audience: 'ask', clientId: 'published' });
  await befriend(self, blocker);
  await blocker.post('/blocks', { userId: self.id });
  const [socket, caller] = [await self.connect(), await friend.connect()];
  const records = {
    ...{ self, friend, stranger, asker, hosted, joined, guarded },
    plan: (await self.post('/plans', { places: [STOP], from: '2027-01-06', to: '2027-01-07' })).body,
    closedChat: (await self.get('/closed-chats')).body.chats[0],
    message: await say(friend, direct, 'Hello'),
    request: (await asker.post('/friend-requests', { toId: self.id })).body,
    report: (await report(friend, 'activity', joined.id)).body,
    call: (await caller.emitWithAck('call:invite', { calleeId: self.id, media: 'audio' })).call,
  };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  const keys = {
    activityKey: (await stranger.post(`/activities/${joined.id}/link`)).body.key,
    driverKey: (await stranger.post('/me/link')).body.key,
  };
  return { token: self.token, socket, caller, ids: { ...ids, ...keys, direct, group: hosted.chatGroupId } };
}

/** Gives the refusal, if there is one. */
async function request({ name, params, query, body }, { token, ids }) {
  const { method, path } = routes[name];
  const fields = query?.constructor === Object ? Object.entries(query) : query === undefined ? [] : [['x', query]];
  const search = fields.map(([field, value]) => `${asUrlPart(field, {})}=${asUrlPart(value, ids)}`).join('&');
  const address = `${server.url}${path.replace(/:(\w+)/g, (_, param) => asUrlPart(params[param], ids))}?${search}`;
  const answer = await fetch(address, {
    method,
    headers: { authorization: `Bearer ${token}` },
    body: asJson(body, ids),
  });
  const text = await answer.text();
  return answer.ok ? undefined : Problem.parse(JSON.parse(text));
}

let lastAckId = 1000;

/** Written by hand on the wire, since the client library cannot encode all of it. */
function emit({ name, body }, { socket, ids }) {
  const { engine } = socket.io;
  const prefix = `3${++lastAckId}`;
  return new Promise((resolve, reject) => {
    engine.once('close', reject).on('message', function hear(packet) {
      if (!packet.startsWith(`${prefix}[`)) return;
      engine.off('message', hear).off('close', reject);
      const [{ error }] = JSON.parse(packet.slice(prefix.length));
      resolve(error && Problem.parse(error));
    });
    engine.write(`2${lastAckId}["${name}",${asJson(body, ids)}]`);
  });
}

function plan(seed) {
  const steps = Object.values(GENERATORS).flatMap((generator, index) =>
    fc.sample(generator, { seed: seed * 1000 + index, numRuns: TRIES_PER_ROUND }),
  );
  const [shuffled] = fc.sample(fc.shuffledSubarray(steps, { minLength: steps.length }), { seed, numRuns: 1 });
  return [false, true].map((last) => shuffled.filter(({ name }) => LAST.includes(name) === last));
}

test(
  'generated requests and events are accepted or refused, and never fail',
  { timeout: ROUNDS * 60_000 },
  async () => {
    const bystander = await (await server.driver()).connect();
    const accepted = new Set();
    const faults = [];
    for (const [round, email] of moderators.entries()) {
      const stage = await scene(email);
      for (const steps of plan(SEED + round)) {
        const play = async () => {
          for (let step = steps.shift(); step; step = steps.shift()) {
            const send = step.name in routes ? request : emit;
            const refusal = await send(step, stage).catch((error) => ({ code: 'internal', error }));
            if (!refusal) accepted.add(step.name);
            if (['internal', 'unavailable'].includes(refusal?.code))
              faults.push({ seed: SEED + round, step: JSON.stringify(step).slice(0, 400), refusal });
          }
        };
        await Promise.all(Array.from({ length: AT_ONCE }, play));
      }
      for (const socket of [stage.socket, stage.caller]) socket.close();
      await server.runJobs();
    }
    expect({ faults, errors: server.logs.filter((line) => JSON.parse(line).level >= 50) }).toEqual({
      faults: [],
      errors: [],
    });
    expect(bystander.connected).toBe(true);
    // Input that was all turned away at the door would prove little.
    expect(accepted.size / Object.keys(GENERATORS).length).toBeGreaterThan(0.75);
  },
);
