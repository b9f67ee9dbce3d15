import { expect, test } from 'vitest';
import { gazetteer } from '../../places/gazetteer';
import { assertDecent, holdsSlur } from './decency';

test.each([
  'nigger',
  'No N1GGERS here',
  'sandniiigger',
  'ｎｉｇｇｅｒ',
  'nig\u200bger',
  'nïgger',
  'f4ggot',
  'You faggot!',
  '(fag)',
  'no fags!',
  'kike',
  'Kikes out',
  'dykes',
  'Chinks',
  'what a retard',
  'Wetbacks go home',
])('"%s" is refused', (text) => expect(holdsSlur(text)).toBe(true));

test.each([
  'Dick',
  'Dick Van Dyke',
  'Sonny Dykes',
  'Dykstra',
  'Kike Hernández',
  'Fagan',
  'Abeed',
  'Cockburn',
  'Cumming, GA',
  'Scunthorpe',
  'Penistone',
  'Río Negro',
  'From Niger, Nigeria and Pakistan',
  'Spicy wings, spic and span',
  'Blew my tranny, and the retarder is shot',
  'Je suis en retard',
  'Parked in row F46',
  'Damn good coffee',
])('"%s" passes', (text) => expect(holdsSlur(text)).toBe(false));

test('every town of the gazetteer passes', () => {
  expect([...new Set(gazetteer().towns.name)].filter(holdsSlur)).toEqual([]);
}, 60_000);

test('the refusal names each field that holds a slur, and no other', () => {
  const message = 'Remove the offensive word';
  expect(() => assertDecent({ title: 'faggot', description: 'Coffee', placeLabel: 'fags', bio: undefined })).toThrow(
    expect.objectContaining({
      problem: { code: 'invalid_input', message, fields: { title: message, placeLabel: message } },
    }),
  );
});
