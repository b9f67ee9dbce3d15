import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');
const OUTPUT = join(ROOT, 'client/dist/phones');

beforeAll(async () => {
  const env = { ...process.env, NODE_ENV: 'production' };
  // Bundling takes the time that the other tests spend waiting.
  await promisify(execFile)('nice', ['-n', '6', process.execPath, 'scripts/build.js', 'phones'], {
    cwd: ROOT,
    env,
    maxBuffer: 2 ** 24,
  });
}, 1_200_000);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  /** Bytecode keeps its strings whole, so it can be searched like a script. */
  function holds(texts: string[]): string[] {
    const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(join(OUTPUT, fileMetadata[platform].bundle));
    return texts.filter((text) => bundle.includes(text));
  }

  test("holds the phone's map, key store, calls and sign-in", () => {
    const modules = ['RNMapsMapView', 'ExpoSecureStore', 'WebRTCModule', 'InCallManager', 'NitroGoogleSignin'];
    expect(holds(modules)).toEqual(modules);
  });

  // NativeWind writes them to a file of its own, and a bundle made while that file is empty has no styles at all.
  test('holds the compiled classes and their colours', () => {
    expect(holds(['--brandSoft', '#3b2d57'])).toHaveLength(2);
  });

  test('makes no link with the custom scheme, which any app can claim', () => {
    expect(holds(['truckdriversocial:'])).toEqual([]);
  });

  test("holds none of the browser's map or renderer, and nothing of the server's", () => {
    expect(holds(['maplibregl', '__reactFiber$', 'react-native-stylesheet', 'DATABASE_URL'])).toEqual([]);
  });
});
