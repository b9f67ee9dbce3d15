import { HOUR, MINUTE, REPORT_HOLDS } from '@tds/contract';
import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { addPhoto, heardBy, hostActivity, idsOf, report, say } from '../../../../testing/safety';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com,second@example.com' } });
const drivers = (count) => Promise.all(Array.from({ length: count }, () => server.driver()));
let moderator;
beforeEach(async () => {
  await server.world.db.deleteFrom('reports').execute();
  moderator = await server.driver({ email: 'mod@example.com' });
});
const rule = (filed, verdict, body?) => moderator.post(`/moderation/reports/${filed.body.id}/${verdict}`, body);
const queue = async (reader = moderator) => (await reader.get('/moderation/reports')).body.reports;
const noticesOf = async (driver) => (await driver.get('/notices')).body.notices;
const warnings = () => server.logs.filter((line) => line.includes('no moderator can rule')).length;
const badgeOf = async (driver) => (await driver.get('/me/replica')).body.changed.openReports;

async function pagesOf(list, limit, cursor = '') {
  const { body } = await moderator.get(`/moderation/${list}?limit=${limit}&cursor=${cursor}`);
  return [body[list], ...(body.nextCursor ? await pagesOf(list, limit, body.nextCursor) : [])];
}

test('a repeat adds to the one open report, also when several arrive at once', async () => {
  const [ann, bo] = await drivers(2);
  const answers = await Promise.all([1, 2, 3].map(() => report(bo, 'user', ann.id, 'Rude')));
  await ann.put('/me', { bio: 'Worse' });
  answers.push(await report(bo, 'user', ann.id, 'Ruder'));
  expect(new Set(answers.map(({ text }) => text)).size).toBe(1);
  expect(await queue()).toMatchObject([{ reason: 'Rude\n\nRuder', evidence: 'Driver\n\nDriver\nWorse' }]);
  await server.world.db
    .updateTable('reports')
    .set({ reason: 'x'.repeat(REPORT_HOLDS.characters) })
    .execute();
  expect((await report(bo, 'user', ann.id)).body.code).toBe('report_full');
  await rule(answers[0], 'dismiss');
  expect((await report(bo, 'user', ann.id)).body.id).not.toBe(answers[0].body.id);
});

test('the queue pages by report or by target, so a report after a flood is reached', async () => {
  const [target, real, ...mob] = await drivers(9);
  for (const reason of ['One', 'Two']) for (const one of mob) await report(one, 'user', target.id, reason);
  server.advance(1);
  const last = await report(target, 'user', real.id);
  const pages = await pagesOf('reports', 3);
  expect(pages.map((page) => page.length)).toEqual([3, 3, 2]);
  expect(pages.flat()).toEqual(await queue());
  expect(await pagesOf('targets', 1)).toEqual([
    [{ count: 7, reports: pages.flat().slice(0, 7) }],
    [{ count: 1, reports: [expect.objectContaining(last.body)] }],
  ]);
  expect((await moderator.get('/moderation/reports?cursor=nonsense')).status).toBe(400);

  await rule({ body: pages[0][0] }, 'dismiss');
  expect(await queue()).toHaveLength(7);
  await rule({ body: pages[0][1] }, 'dismiss', { others: idsOf(pages.flat()) });
  expect(idsOf(await queue())).toEqual([last.body.id]);
});

test('Dismiss leaves a report that the card did not hold, with its photo', async () => {
  const [ann, bo, cy, di] = await drivers(4);
  const [first, second] = [await report(bo, 'user', ann.id), await report(cy, 'user', ann.id)];
  await addPhoto(ann);
  const unseen = await report(di, 'user', ann.id);
  await rule(first, 'dismiss', { others: [second.body.id] });
  expect(await queue()).toMatchObject([{ id: unseen.body.id, photoUrls: [expect.any(String)] }]);
});

test.each([
  ['suspend', 'remove'],
  ['remove', 'suspend'],
])('%s and %s can both be applied, once each, and the other reports close', async (first, second) => {
  const [host, rude, guest] = await drivers(3);
  const { chatGroupId } = await hostActivity(host, [rude, guest]);
  const { id } = await say(rude, chatGroupId, 'Rude words');
  const [filed, other] = [await report(host, 'message', id), await report(guest, 'message', id)];
  await rule(filed, first);
  expect(await queue()).toEqual([]);
  expect((await rule(filed, second)).body).toEqual({ ...filed.body, state: 'actioned', verdicts: [first, second] });
  for (const verdict of [first, second, 'dismiss'])
    expect((await rule(other, verdict)).body.code).toBe('report_closed');
  expect((await moderator.delete(`/moderation/suspensions/${rude.id}`)).status).toBe(200);
  expect((await host.get(`/conversations/${chatGroupId}/messages`)).body.messages).toEqual([]);
  expect(await noticesOf(rude)).toMatchObject([{ kind: 'content_removed', content: 'message' }]);
});

test('a removed bio stays removed when a form that still holds it saves a new name', async () => {
  const [ann, bo] = await drivers(2);
  await ann.put('/me', { bio: 'Rude bio' });
  expect(await heardBy(ann, async () => rule(await report(bo, 'user', ann.id), 'remove'))).toContain('me:changed');
  const save = async (form) => (await ann.put('/me', form)).body;
  expect(await save({ displayName: 'Anna', bio: 'Rude bio' })).toMatchObject({ displayName: 'Anna', bio: '' });
  expect((await save({ bio: 'Rude bio' })).fields).toHaveProperty('bio');
  expect((await save({ bio: 'Kind bio' })).bio).toBe('Kind bio');
  expect(await noticesOf(ann)).toMatchObject([{ kind: 'content_removed', content: 'profile' }]);
});

test('the host and the guests of a removed activity can tell which it was', async () => {
  const [host, guest] = await drivers(2);
  const { id } = await hostActivity(host, [guest], { title: 'Sales pitch' });
  await rule(await report(guest, 'activity', id), 'remove');
  const about = (kind) => expect.objectContaining({ kind, activityId: id, activityTitle: 'Sales pitch' });
  expect(await noticesOf(host)).toContainEqual(about('content_removed'));
  expect(await noticesOf(guest)).toContainEqual(about('activity_cancelled'));
});

test('a reported profile opens to a moderator whom it has blocked, and after a suspension', async () => {
  const [ann, bo] = await drivers(2);
  await ann.put('/me', { bio: 'Rude bio' });
  await ann.post('/blocks', { userId: moderator.id });
  const filed = await report(bo, 'user', ann.id);
  const whole = { bio: 'Rude bio', distanceKm: null };
  expect((await moderator.get(`/users/${ann.id}`)).body).toMatchObject(whole);
  expect((await moderator.post('/friend-requests', { toId: ann.id })).status).toBe(404);
  await rule(filed, 'suspend');
  expect((await moderator.get(`/users/${ann.id}`)).body).toMatchObject(whole);
});

test('a reported photo is kept for moderators alone, until the report closes', async () => {
  const [ann, bo] = await drivers(2);
  const original = await (await fetch(`${await addPhoto(ann)}?size=large`)).arrayBuffer();
  const filed = await report(bo, 'user', ann.id);
  await addPhoto(ann, 'blue');
  const [{ photoUrls }] = await queue();
  const fetchAs = ({ token }) => fetch(photoUrls[0], { headers: { authorization: `Bearer ${token}` } });
  const copy = await fetchAs(moderator);
  expect(Buffer.from(await copy.arrayBuffer())).toEqual(Buffer.from(original));
  expect(copy.headers.get('cache-control')).toBe('no-store');
  expect([(await fetchAs(bo)).status, (await fetch(photoUrls[0])).status]).toEqual([403, 401]);
  await rule(filed, 'dismiss');
  expect((await fetchAs(moderator)).status).toBe(404);
  expect(await server.world.db.selectFrom('reportPhotos').select('photoId').execute()).toEqual([]);
});

test('moderators get a badge at once, and at most one mail an hour', async () => {
  const [ann, bo, cy] = await drivers(3);
  async function mailsAfter(ms) {
    server.mails.length = 0;
    server.advance(ms);
    await server.runJobs();
    return server.mails.filter(({ to }) => to === moderator.email).length;
  }
  await mailsAfter(2 * HOUR);
  server.advance(2 * HOUR);
  expect(await heardBy(moderator, () => report(bo, 'user', ann.id))).toEqual(['replica:changed']);
  expect(await mailsAfter(MINUTE)).toBe(1);
  await report(cy, 'user', ann.id);
  const filed = await report(cy, 'user', bo.id);
  expect([await badgeOf(moderator), await badgeOf(cy)]).toEqual([2, 0]);
  expect([await mailsAfter(58 * MINUTE), await mailsAfter(3 * MINUTE), await mailsAfter(2 * HOUR)]).toEqual([0, 1, 0]);
  expect(await heardBy(moderator, () => rule(filed, 'dismiss'))).toEqual(['replica:changed']);
  expect(await badgeOf(moderator)).toBe(1);
});

test('a reported moderator learns nothing, another rules, and with no other the log warns', async () => {
  const [ann, bo] = await drivers(2);
  expect(await heardBy(moderator, () => report(ann, 'user', moderator.id))).toEqual([]);
  expect(warnings()).toBe(1);
  const second = await server.driver({ email: 'second@example.com' });
  const filed = await report(bo, 'user', moderator.id);
  expect(warnings()).toBe(1);
  expect([await queue(), await pagesOf('targets', 9), await badgeOf(moderator)]).toEqual([[], [[]], 0]);
  for (const verdict of ['dismiss', 'remove', 'suspend'])
    expect((await rule(filed, verdict)).body.code).toBe('own_account');
  await moderator.delete('/me');
  expect(await queue(await server.driver({ email: moderator.email }))).toEqual([]);
  expect(await queue(second)).toHaveLength(2);
  expect((await second.post(`/moderation/reports/${filed.body.id}/dismiss`)).status).toBe(200);
});

test('the log warns of a report when there is no moderator at all', async () => {
  const [ann, bo] = await drivers(2);
  for (const one of [moderator, await server.driver({ email: 'second@example.com' })]) await one.delete('/me');
  const before = warnings();
  await report(ann, 'user', bo.id);
  expect(warnings()).toBe(before + 1);
});
