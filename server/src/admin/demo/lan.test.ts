import { expect, test } from 'vitest';
import { lanAddress } from './lan';

const having = (addresses): any =>
  Object.fromEntries(
    Object.entries<string[]>(addresses).map(([name, all]) => [name, all.map((address) => ({ address }))]),
  );

const LAPTOP = having({
  lo: ['127.0.0.1', '::1'],
  docker0: ['172.17.0.1'],
  utun3: ['10.8.0.2'],
  eth0: ['203.0.113.9'],
  wlan0: ['fe80::1', '192.168.1.20'],
});

test('passes over loopback, bridges, tunnels and public addresses', () => {
  expect(lanAddress(undefined, LAPTOP)).toBe('192.168.1.20');
});

test('HOST chooses another private address of this computer, and nothing else', () => {
  expect(lanAddress('10.8.0.2', LAPTOP)).toBe('10.8.0.2');
  for (const host of ['0.0.0.0', '203.0.113.9', '192.168.1.21'])
    expect(() => lanAddress(host, LAPTOP)).toThrow('private addresses');
});

test('refuses on a computer that has only public addresses', () => {
  const server = having({ lo: ['127.0.0.1'], eth0: ['203.0.113.9', '172.32.0.1'] });
  expect(() => lanAddress(undefined, server)).toThrow('no address on a private network');
});
