import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { RELEASE_BACKUP, testReleaseData, unpackReleaseDatabase } from '../../testing/release';
import { SCRIPTS } from '../database/engine/migrate';
import { restore } from './backup';

const home = mkdtempSync(join(tmpdir(), 'tds-release-'));
afterAll(() => rmSync(home, { recursive: true }));

async function storageFilledBy(fill) {
  const storage = { DATA_DIR: mkdtempSync(join(home, 'data-')) };
  await fill(storage);
  return storage;
}

describe("the first release's embedded database", () => {
  testReleaseData(() => storageFilledBy(({ DATA_DIR }) => unpackReleaseDatabase(DATA_DIR)), { hasLocations: true });
});

describe("the first release's backup", () => {
  testReleaseData(() => storageFilledBy((storage) => restore(storage, RELEASE_BACKUP)), { hasLocations: false });
});

test.each([
  ['0001', '41efdf2597c58e133232615cd91e4c7fd4771f69cacc0b6c364dda5b6a973698'],
  ['0002', 'fa3c826b5d5654cc457d4d917cf56004bd0f3940b1f37909166c6ab7f69a1fce'],
  ['0003', 'c052deee8b6319fca053d668d561058fb515712bd63ee8c21941356b83808e48'],
  ['0004', 'd771bfb2c788d2ef6d08e64412521750c2d05267949a124d646cfae7d40de0d5'],
  ['0005', 'b3d20cff552cd9334bbc2f800c1350a3d2b268089a7808f272b12ae4be97e0f2'],
])('the released migration %s has not changed', (name, released) => {
  expect(createHash('sha256').update(SCRIPTS[name]).digest('hex')).toBe(released);
});
