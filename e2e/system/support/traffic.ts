import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { befriend, eventually } from './phone';

const PAUSE_MS = 40;
const RETRY_MS = 200;
/** What a fault may cause. Any other refusal fails the test. */
const PASSING = ['offline', 'unavailable', 'too_fast'];
const STOP = { lat: 41.61, lng: -90.78 };
/** With a label of its own, which spares each restarted server the loading of the gazetteer. */
const COFFEE = { ...STOP, placeLabel: 'Walcott', title: 'Coffee', category: 'coffee', startAt: 'now', durationMin: 60 };

async function ask(request) {
  const { status, body } = await request.catch(() => ({ status: 599, body: { code: 'offline' } }));
  if (status >= 300) throw body;
  return body;
}

async function messagesAfter(phone, chat, after) {
  const { messages, hasMore } = await ask(phone.get(`/conversations/${chat}/messages?after=${after}`));
  return hasMore ? [...messages, ...(await messagesAfter(phone, chat, messages.at(-1).seq))] : messages;
}

/** An open chat as the app keeps it: it takes pushes, and fetches only when it connects or is told to. */
function openChat(phone, chat, insist) {
  const held = new Map();
  let synced = 0;
  async function catchUp() {
    const missed = await insist(() => messagesAfter(phone, chat, synced));
    for (const { seq, body } of missed ?? []) held.set(seq, body);
    synced = Math.max(synced, missed?.at(-1)?.seq ?? 0);
  }
  phone.onPush('message:new', ({ conversationId, seq, body }) => conversationId === chat && held.set(seq, body));
  phone.onPush('conversation:behind', catchUp);
  phone.onConnect(catchUp);
  return () => [...held].sort(([a], [b]) => a - b).map(([, body]) => body);
}

/**
 * Two friends chat, publish, join and cancel activities, edit their profiles and read. Each repeats
 * what went unanswered, and notes what was acknowledged. `finish` then holds the server to those notes.
 */
export async function startTraffic(ann, bo) {
  const chat = await befriend(ann, bo);
  const faults = [];
  const activities = [];
  let [running, abandoned] = [true, false];
  onTestFinished(() => void ([running, abandoned] = [false, true]));

  async function insist(attempt) {
    while (!abandoned) {
      try {
        return await attempt();
      } catch (error) {
        if (!PASSING.includes(error.code)) return void faults.push(error);
        await sleep(RETRY_MS);
      }
    }
  }

  const rounds = [];
  let goals = [];
  /** A `scarce` step would use up its rate, so it runs only as often as `flows` asks. */
  async function repeat(step, { scarce = false } = {}) {
    const index = rounds.push(0) - 1;
    for (; running; await sleep(PAUSE_MS))
      if (!scarce || rounds[index] < goals[index]) await step(rounds[index]).then(() => rounds[index]++);
  }

  const drivers = [ann, bo].map((phone) => ({ phone, said: [], bio: '', shown: openChat(phone, chat, insist) }));
  const loops = drivers.flatMap((driver) => [
    repeat(async (round) => {
      const draft = { conversationId: chat, body: `${driver.phone.id} ${round}`, clientId: `m${round}` };
      await insist(() => driver.phone.emit('message:send', draft));
      driver.said.push(draft.body);
    }),
    repeat(
      async (round) => {
        await insist(() => ask(driver.phone.put('/me', { bio: `Edit ${round}` })));
        driver.bio = `Edit ${round}`;
        const reads = ['/conversations', '/nearby', '/friends', '/activities?bbox=-92,41,-90,42'];
        await insist(() => ask(driver.phone.get(reads[round % reads.length])));
      },
      { scarce: true },
    ),
  ]);
  loops.push(
    repeat(
      async (round) => {
        const { id } = (await insist(() => ask(ann.post('/activities', { ...COFFEE, clientId: `a${round}` })))) ?? {};
        // A driver may join only so many in a day.
        const joined = round % 4 === 0 && round < 100;
        if (joined) await insist(() => ask(bo.post(`/activities/${id}/join`)));
        await insist(() => ask(ann.post(`/activities/${id}/cancel`)));
        activities.push({ id, state: 'cancelled', participantCount: joined ? 2 : 1 });
      },
      { scarce: true },
    ),
  );
  for (const phone of [ann, bo]) await ask(phone.post('/me/location', STOP));

  return {
    /** Waits until every kind of traffic has got through afresh. */
    async flows() {
      goals = rounds.map((count) => count + 2);
      await eventually(() => expect(rounds.filter((count, index) => count < goals[index])).toEqual([]));
      // One more round starts now, so that the next fault finds it under way.
      goals = goals.map((count) => count + 1);
    },
    async finish() {
      running = false;
      await Promise.all(loops);
      expect(faults).toEqual([]);
      const stored = await messagesAfter(ann, chat, 0);
      for (const { phone, said, bio, shown } of drivers) {
        expect(stored.filter(({ senderId }) => senderId === phone.id).map(({ body }) => body)).toEqual(said);
        await eventually(() => expect(shown()).toEqual(stored.map(({ body }) => body)));
        expect((await phone.get('/me')).body.bio).toBe(bio);
      }
      for (const activity of activities)
        expect((await ann.get(`/activities/${activity.id}`)).body).toMatchObject(activity);
      // A repeated publication that made a second activity would have left it open.
      expect((await ann.get('/activities?bbox=-92,41,-90,42')).body.total).toBe(0);
    },
  };
}
