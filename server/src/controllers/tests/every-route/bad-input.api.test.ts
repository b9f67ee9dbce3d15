import { fillPath, routes } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';

const MODERATOR = 'mod@example.com';
const server = testServer({ env: { MODERATOR_EMAILS: MODERATOR } });

const DEEP = JSON.parse('['.repeat(2000) + ']'.repeat(2000));
// prettier-ignore
const ODD = [
  '', ' ', 'a\0b', 'x\ud800y', "'; --", '%', 'x'.repeat(3000), 'NaN', '1e999', '0,0,0,0', '-180,-90,180,90', '0000-01-01',
  '9999-12-31', '2027-02-30T10:00', '9999-12-31T23:59:59-23:59', '0000-01-01T00:00:00+23:59', '__proto__',
  0, -1, 1.5, 5e-324, 1e-200, 2 ** 31, 2 ** 53, 1e308, true, null, [], {}, DEEP,
];

/** A good value for each field, by name, so that one odd value at a time reaches the rules. */
function goodValues(otherId) {
  const activity = { title: 'Coffee', category: 'coffee', lat: 41, lng: -91, startAt: 'now', durationMin: 60 };
  const people = { toId: otherId, userId: otherId, targetType: 'user', targetId: otherId, reason: 'Spam' };
  return {
    ...activity,
    ...people,
    provider: 'email',
    email: 'a@example.com',
    code: '123456',
    q: 'Walcott',
    bbox: '-92,40,-90,42',
    seq: 0,
    userIds: [otherId],
    subject: 'me',
    number: 1,
    places: [{ lat: 41, lng: -91 }],
    from: '2027-01-06',
    to: '2027-01-07',
  };
}

const fieldsOf = (schema) => schema.options?.flatMap(fieldsOf) ?? Object.keys(schema.shape ?? schema.in.shape);

test.each(Object.entries(routes).filter(([, route]) => route.body || route.query))(
  '%s never answers 500',
  async (name, route) => {
    const email = route.access === 'moderator' ? MODERATOR : undefined;
    const [driver, other] = [await server.driver({ email, at: { lat: 41, lng: -91 } }), await server.driver()];
    const good = goodValues(other.id);
    const { body: activity } = await driver.post('/activities', good);
    if (route.path.startsWith('/links')) good.key = (await driver.post(`/activities/${activity.id}/link`)).body.key;
    if (name === 'signInLinkOwner') good.token = 'unknown';
    const path = fillPath(route.path, {
      id: route.path.startsWith('/conversations') ? activity.chatGroupId : activity.id,
    });
    const send = (input) =>
      route.body
        ? driver[route.method.toLowerCase()](path, input)
        : driver.get(`${path}?${new URLSearchParams(input)}`);
    const fields = [...new Set(fieldsOf(route.body ?? route.query))];
    const base = Object.fromEntries(fields.filter((field) => field in good).map((field) => [field, good[field]]));
    expect((await send(base)).body?.fields, 'Give these fields a good value').toBeUndefined();
    const faults = [];
    for (const field of fields) {
      for (const value of ODD) {
        const { status } = await send({ ...base, [field]: value });
        if (status >= 500) faults.push(`${field} = ${JSON.stringify(value).slice(0, 40)}`);
      }
    }
    expect(faults).toEqual([]);
  },
);

test('a driver at the edge of what a number can hold breaks nobody', async () => {
  const viewer = await server.driver({ at: { lat: 0, lng: 0 } });
  const edgy = await server.driver();
  for (const tiny of [5e-324, 1e-200]) {
    expect((await edgy.post('/me/location', { lat: tiny, lng: tiny })).status).toBe(204);
    for (const caller of [viewer, edgy]) expect((await caller.get('/nearby')).status).toBe(200);
  }
});
