import { events, routes } from '@tds/contract';
import fc from 'fast-check';
import { z } from 'zod';

/** JSON that `JSON.stringify` cannot write. A generated string `"@name"` stands for it. */
const RAW = {
  deepList: '['.repeat(20_000) + ']'.repeat(20_000),
  deepObject: '{"a":'.repeat(8000) + '1' + '}'.repeat(8000),
  infinite: '1e999',
  longNumber: '9'.repeat(400),
  negativeZero: '-0',
  prototype: '{"__proto__":{"role":"moderator"}}',
  notAString: '{"toString":1,"valueOf":1}',
  oversized: JSON.stringify('x'.repeat(100_000)),
  longList: JSON.stringify(Array(20_000).fill(0)),
};

/** The ids that a scene fills in for `"@name"`. */
const PEOPLE = ['@friend', '@stranger', '@asker', '@self'];
const THINGS = [
  '@hosted',
  '@joined',
  '@direct',
  '@group',
  '@request',
  '@report',
  '@message',
  '@call',
  '@guarded',
  '@plan',
  '@closedChat',
];

const pick = fc.constantFrom;
const mostly = (usual, rare, weight = 5) => fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });
const within = (min, max) => fc.oneof(fc.double({ min, max, noNaN: true }), fc.integer({ min, max }), pick(min, max));
const [latitude, longitude] = [within(-90, 90), within(-180, 180)];
const words = fc.oneof(fc.lorem({ maxCount: 3 }), fc.string({ unit: 'grapheme', minLength: 3 }));
const anyId = pick(...PEOPLE, ...THINGS);
const timeBetween = (min, max) => fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
const time = fc
  .tuple(
    mostly(timeBetween('2027-01-06', '2027-04-01'), timeBetween('0000-01-01', '9999-12-31')),
    pick([24, ''], [16, ''], [10, ''], [19, '+05:45'], [19, '-23:59']),
  )
  .map(([date, [length, offset]]) => date.toISOString().slice(0, length) + offset);
const soon = timeBetween('2027-01-06', '2027-01-20').map((date) => date.toISOString().slice(0, 10));

/** What a field's schema does not say: which ids exist, and the forms that the rules read for themselves. */
const BY_NAME = {
  ...Object.fromEntries(['toId', 'userId', 'calleeId'].map((name) => [name, mostly(pick(...PEOPLE), anyId)])),
  ...Object.fromEntries(['from', 'to', 'visibleUntil'].map((name) => [name, time])),
  ...Object.fromEntries(['after', 'before'].map((name) => [name, fc.nat()])),
  targetId: pick(...PEOPLE, '@joined', '@message'),
  userIds: fc.array(mostly(pick('@friend'), anyId), { minLength: 1, maxLength: 2 }),
  personId: pick(...PEOPLE),
  fromActivityId: mostly(pick(undefined), anyId),
  key: mostly(pick('@activityKey', '@driverKey'), anyId),
  clientId: fc.oneof(pick('published'), fc.uuid()),
  revision: fc.oneof(fc.nat(1), fc.nat()),
  conversationId: mostly(pick('@direct', '@group'), anyId),
  callId: mostly(pick('@call'), anyId),
  email: fc.emailAddress(),
  lat: latitude,
  lng: longitude,
  startAt: fc.oneof(pick('now'), time),
  near: fc.tuple(latitude, longitude).map(String),
  bbox: fc
    .tuple(longitude, latitude, longitude, latitude)
    .map(([w, a, e, b]) => String([w, Math.min(a, b), e, Math.max(a, b)])),
  cursor: fc.oneof(
    fc.bigInt(0n, 10n ** 14n).map((start) => `${start}.x`),
    fc
      .array(fc.oneof(fc.boolean(), fc.maxSafeInteger(), time, words, pick('x', '\0')), { minLength: 2, maxLength: 4 })
      .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url')),
  ),
};

const ID_BY_PATH = [
  ['/activities/:id/askers', pick('@guarded')],
  ['/plans', pick('@plan')],
  ['/closed-chats', pick('@closedChat')],
  ['/activities', pick('@hosted', '@joined')],
  ['/conversations', pick('@direct', '@group')],
  ['/friend-requests', pick('@request')],
  ['/moderation/reports', pick('@report')],
  ['/', pick(...PEOPLE)],
];

// prettier-ignore
const odd = fc.oneof(
  pick(...Object.keys(RAW).map((name) => `@${name}`)),
  pick('', ' ', '\0', 'a\0b', '\ud800', 'x\udfffy', "'; --", '%', '\\', '..', '__proto__', 'constructor', 'NaN', '1e999', '0x10'),
  pick(0, -1, 1.5, 5e-324, 1e-200, 2 ** 31, 2 ** 53, 1e308, -1e308, true, null, [], {}, [null], [[]]),
  fc.tuple(pick('x', 'é', '\u0301', '👨‍👩‍👧‍👦', '\n', ' a', '1,'), pick(31, 301, 2001)).map(([unit, count]) => unit.repeat(count)),
  fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) }),
  fc.jsonValue({ maxDepth: 3 }),
  time,
  anyId,
);

function fitting(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(fitting));
  if ('const' in schema || schema.enum) return pick(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        field.format === 'date' ? mostly(soon, time) : (BY_NAME[name] ?? fitting(field)),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return fc.array(fitting(schema.items), { minLength: schema.minItems ?? 0, maxLength: schema.maxItems ?? 3 });
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'number':
      return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true, noDefaultInfinity: true });
    case 'string':
      return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : words;
    case 'boolean':
      return fc.boolean();
    default:
      return pick(null);
  }
}

const namesIn = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(namesIn) ?? Object.keys(schema.properties ?? {});

/** Input that fits, the same with one odd field so that it gets past the other checks, or something odd as a whole. */
function inputFor(zodSchema) {
  if (!zodSchema) return mostly(pick(undefined), odd);
  const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  const good = fitting(schema);
  const spoiled = fc
    .tuple(good, pick(...namesIn(schema), 'unknown'), odd)
    .map(([input, name, value]) => ({ ...input, [name]: value }));
  return mostly(fc.oneof(good, spoiled), odd, 9);
}

function requestTo(name, route) {
  const id = (param) =>
    param === 'id' ? ID_BY_PATH.find(([start]) => route.path.startsWith(start))[1] : (BY_NAME[param] ?? anyId);
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, param]) => [param, mostly(id(param), odd)]);
  return fc.record({
    name: pick(name),
    params: fc.record(Object.fromEntries(params)),
    query: inputFor(route.query),
    body: route.method === 'GET' ? pick(undefined) : inputFor(route.body),
  });
}

/** One generator for each route and event of the contract, so that a new one is covered without a word here. */
export const GENERATORS = {
  ...Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, requestTo(name, route)])),
  ...Object.fromEntries(
    Object.entries(events).map(([name, { input }]) => [name, fc.record({ name: pick(name), body: inputFor(input) })]),
  ),
};

/** A generated value as JSON, with its stand-ins filled in. */
export function asJson(value, ids) {
  return JSON.stringify(value)?.replace(/"@(\w+)"/g, (whole, name) =>
    Object.hasOwn(RAW, name) ? RAW[name] : Object.hasOwn(ids, name) ? `"${ids[name]}"` : whole,
  );
}

/** The same for an address. Half a surrogate pair goes as the bytes that no UTF-8 decoder accepts. */
export function asUrlPart(value, ids) {
  const json = asJson(value, ids);
  const text = json.startsWith('"') ? JSON.parse(json) : json;
  // Node turns a longer address away before the server sees it.
  const letters = [...text.slice(0, 1200)];
  return letters.map((letter) => (letter.isWellFormed() ? encodeURIComponent(letter) : '%ED%A0%80')).join('');
}
