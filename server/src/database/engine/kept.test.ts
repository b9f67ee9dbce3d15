import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { keptRows, MOST_ROWS_KEPT } from './kept';

const db = {} as never;

test('a row is read when its version has changed, and only then', async () => {
  const search = fc.uniqueArray(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(2)), { selector: ([id]) => id });
  const property = fc.asyncProperty(fc.array(search), async (searches) => {
    const [rowsOf, lastRead] = [keptRows(), {}];
    for (const wanted of searches) {
      const table = wanted.map(([id, version]) => ({ id, version }));
      const read = vi.fn(async (ids) => table.filter(({ id }) => ids.includes(id)));
      expect(await rowsOf(db, wanted, read)).toEqual(table);
      expect(read.mock.calls.flat(2)).toEqual(
        wanted.filter(([id, version]) => lastRead[id] !== version).map(([id]) => id),
      );
      Object.assign(lastRead, Object.fromEntries(wanted));
    }
  });
  await fc.assert(property, { seed: 1 });
});

test('an old copy does not stand in for a row that the viewer may no longer read', async () => {
  const rowsOf = keptRows();
  await rowsOf(db, [['a', 1]], async () => [{ id: 'a', version: 1 }]);
  expect(await rowsOf(db, [['a', 2]], async () => [])).toEqual([undefined]);
});

test('only so many are kept', async () => {
  const [rowsOf, read] = [keptRows(), vi.fn(async (ids) => ids.map((id) => ({ id, version: 0 })))];
  const many = Array.from({ length: MOST_ROWS_KEPT }, (_, id) => [String(id), 0]);
  for (const wanted of [many, [['another', 0]], [many[0]]]) await rowsOf(db, wanted, read);
  expect(read).toHaveBeenLastCalledWith(['0']);
});
