import fc from 'fast-check';
import { piecesOf } from './chat-links';

const hrefs = (body) => piecesOf(body).flatMap(({ href }) => href ?? []);

test.each([
  ['Menu: https://example.com/menu?day=2.', ['https://example.com/menu?day=2']],
  ['Https://example.com/Menu', ['https://example.com/Menu']],
  ['🚚 (www.example.com) or http://example.org', ['https://www.example.com', 'http://example.org']],
  ['https://example.com/406-555-0123', ['https://example.com/406-555-0123']],
  ['Call (406) 555-0123, or 1-800-555-0199.', ['tel:4065550123', 'tel:18005550199']],
  ['406.555.0123\n4065550124', ['tel:4065550123', 'tel:4065550124']],
  ['+44 (0)20 7946 0958 or 020 7946 0958', ['tel:+442079460958', 'tel:02079460958']],
  ['tel:911', ['tel:911']],
])('%j has its links', (body, expected) => expect(hrefs(body)).toEqual(expected));

test.each([
  'javascript:alert(1)',
  'ftp://example.com/file file:///etc/hosts',
  'mailto:bo@example.com',
  'Gate code 4417, dock 12, load #4065550123',
  '41.6181234, -90.7811234567',
  '2027-01-09 18:30 or 01-09-2027 18:30',
])('%j has none', (body) => expect(hrefs(body)).toEqual([]));

test('no text is lost or added, and no other scheme gets through', () => {
  const part = fc.constantFrom(
    ...'https:// intent:// sms: tel: example .com / @ + ( ) 406 5550123 - 🚚 İ'.split(' '),
    ' ',
    '\n',
  );
  const property = fc.property(fc.array(part, { maxLength: 12 }), (parts) => {
    const body = parts.join('');
    expect(piecesOf(body).reduce((all, { text }) => all + text, '')).toBe(body);
    expect(hrefs(body).filter((href) => !/^(https?:\/\/|tel:\+?\d+$)/.test(href))).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
