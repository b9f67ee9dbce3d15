import { Change, HOUR } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesBetween, describeChange, mergeChanges } from './change-values';

const version: fc.Arbitrary<any> = fc.record({
  id: fc.constant('a'),
  title: fc.constantFrom('Coffee', 'Supper'),
  description: fc.constantFrom('', 'All welcome'),
  category: fc.constantFrom('coffee', 'meal'),
  audience: fc.constantFrom('anyone', 'ask'),
  meetingNote: fc.constantFrom('', 'Red Peterbilt'),
  cap: fc.constantFrom(null, 4),
  lat: fc.constantFrom(40, 41),
  lng: fc.constant(-105),
  placeLabel: fc.constantFrom('Erie', 'North lot'),
  timeZone: fc.constant('America/Denver'),
  startAt: fc.constantFrom(new Date(0), new Date(HOUR)),
  endAt: fc.constantFrom(new Date(2 * HOUR), new Date(3 * HOUR)),
});

test('any run of edits merges into the difference between the first version and the last', () => {
  const property = fc.property(fc.array(version, { minLength: 2 }), (versions) => {
    const merged = versions
      .slice(1)
      .map((after, step) => changesBetween(versions[step], after))
      .reduce(mergeChanges);
    expect(merged).toEqual(changesBetween(versions[0], versions.at(-1)));
    expect(JSON.stringify(merged)).not.toContain('Peterbilt');
    for (const told of merged.map((change) => describeChange(change, 'America/Denver')))
      expect(Change.parse(told)).toEqual(told);
  });
  fc.assert(property, { seed: 18 });
});
