import fc from 'fast-check';
import { said } from '../../../testing/chats';
import { linesOf } from './lines';

const at = (message, time) => ({ ...message, sentAt: new Date(time).toISOString() });

test('a day is named once, and a writer again after a pause, another writer or a line of the server’s', () => {
  const messages = [
    at(said(1), '2027-01-06T23:50'),
    at(said(2), '2027-01-06T23:59'),
    at(said(3), '2027-01-07T00:01'),
    at({ ...said(4), system: true }, '2027-01-07T00:02'),
    at(said(5), '2027-01-07T00:03'),
    at(said(6), '2027-01-07T00:30'),
    at(said(7, 'me'), '2027-01-07T00:31'),
    at({ ...said(8, 'me'), system: true }, '2027-01-07T00:32'),
  ];
  const lines = linesOf(messages, [], 'me');
  expect(lines.map(({ kind }) => kind).join(' ')).toBe('theirs theirs theirs system theirs theirs own system');
  expect(lines.flatMap(({ day, message }) => (day ? `${message.seq} ${day}` : []))).toEqual([
    '1 2027-01-06',
    '3 2027-01-07',
  ]);
  expect(lines.filter(({ follows }) => follows).map(({ message }) => message.seq)).toEqual([2]);
});

test('a failed message stands between what came before and after it, and any other unsent one stands last', () => {
  const seq = fc.integer({ min: 1, max: 12 });
  const unsent = fc.record({
    status: fc.constantFrom('sending', 'failed'),
    afterSeq: fc.option(seq, { nil: undefined }),
  });
  const property = fc.property(fc.uniqueArray(seq), unsent, (seqs, own) => {
    seqs.sort((a, b) => a - b);
    const isBefore = (one) => own.status === 'sending' || one <= (own.afterSeq ?? Infinity);
    const lines = linesOf(
      seqs.map((one) => said(one)),
      [own],
      'me',
    );
    expect(lines.map(({ message }) => message.seq ?? 'own')).toEqual([
      ...seqs.filter(isBefore),
      'own',
      ...seqs.filter((one) => !isBefore(one)),
    ]);
  });
  fc.assert(property, { seed: 7 });
});
