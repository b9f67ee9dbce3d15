import { i18next } from '@/locales';

const sentence = (label) => i18next.t('common.unread', { label, count: 2 });

test.each(['محمد', 'דוד 7', '\u202EevE'])('%s cannot turn a sentence round', (name) => {
  expect(sentence(name)).toBe(`\u200E\u2068${name}\u2069, 2 new`);
});

test.each(["Jo O'Neil & <Son>", 'श्री', 'a/b $& {{count}}'])('%s stands in a sentence as it was typed', (name) => {
  expect(sentence(name)).toBe(`${name}, 2 new`);
});
