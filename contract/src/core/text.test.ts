import fc from 'fast-check';
import { expect, test } from 'vitest';
import { line, paragraph } from './text';

const RANGE = { min: 1, max: 30 };

test('accents and spacing as typed give the clean text', () => {
  expect(line(RANGE).parse('  Jose\u0301\u00a0 \n Ruiz ')).toBe('José Ruiz');
  expect(paragraph(RANGE).parse('one\r\ntwo\n')).toBe('one\ntwo');
});

test('whatever is accepted can be stored, and reads the same a second time', () => {
  const anyUnits = fc
    .array(fc.oneof(fc.nat(0x80), fc.nat(0xffff)), { maxLength: 12 })
    .map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyUnits, fc.constantFrom(line(RANGE), paragraph(RANGE)), (typed, schema) => {
      const { data } = schema.safeParse(typed);
      fc.pre(data !== undefined);
      expect([data.isWellFormed(), data.includes('\0'), schema.parse(data)]).toEqual([true, false, data]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

const NAME = line({ min: 2, max: 30 });

test.each(['श्री', 'ಶ್ರೀ', 'Bo', '李明', 'علي', '🚚🚚'])('%s is a name', (name) => {
  expect(NAME.parse(name)).toBe(name);
});

test.each([
  '\uFE0F \uFE0F',
  '\uFE0F ',
  '\u0301 \u0301',
  '\u3164\u3164',
  '\u{E0100} \u{E0100}',
  'a\u200B',
  'a \uFE0F',
  'é',
  '👨‍👩‍👧',
])('%j shows too little to be a name', (name) => {
  expect(NAME.safeParse(name).error.issues[0].message).toBe('Use 2 to 30 characters');
});
