import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutAddresses } from './scrubbing';

const RUNS = { seed: 5, numRuns: 300 };
const RELAY = 'candidate:7 1 udp 41885439 203.0.113.1 49200 typ relay';
const HARMLESS = [
  'v=0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 111 63',
  'a=ice-ufrag:dEad',
  'a=ice-pwd:abcdef0123456789+/abcdef',
  `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
  'a=extmap:3 urn:ietf:params:rtp-hdrext:sdes:mid',
  'a=extmap:2 http://www.webrtc.org/experiments/rtp-hdrext/abs-send-time',
  'a=fmtp:102 packetization-mode=1;profile-level-id=42e01f',
  'a=ssrc:1 cname:AbCd/12',
  'a=end-of-candidates',
];

const group = fc.integer({ min: 0x1000, max: 0xffff }).map((value) => value.toString(16));
const address = fc.oneof(
  fc.tuple(fc.integer({ min: 11, max: 199 }), fc.nat(255), fc.nat(255), fc.nat(255)).map((parts) => parts.join('.')),
  fc.array(group, { minLength: 8, maxLength: 8 }).map((groups) => groups.join(':')),
  fc.tuple(group, group, group).map(([a, b, c]) => `${a}:${b}::${c}`),
);
const host = fc.oneof(
  address,
  fc.uuid().map((name) => `${name}.local`),
);

const direct = (at) =>
  ['host', 'srflx', 'prflx', 'HOST', 'host ufrag typ relay'].flatMap((type) => [
    `candidate:1 1 udp 2122260223 ${at} 61234 typ ${type}`,
    `candidate:1 1 tcp 1518280447 ${at} 61234 typ ${type} raddr ${at} rport 61234 tcptype active`,
  ]);
const relayed = (at) => `${RELAY} raddr ${at} rport 61234 generation 0 ufrag dEad network-id 1 base ${at}`;
const telling = (at) => [
  `o=- 46117 2 IN IP4 ${at}`,
  `c=IN IP6 ${at}`,
  `a=rtcp:9 IN IP4 ${at}`,
  ...[...direct(at), relayed(at)].map((candidate) => `a=${candidate}`),
];

const description = host.chain((at) =>
  fc.record({
    at: fc.constant(at),
    lines: fc.array(fc.constantFrom(...HARMLESS, ...telling(at)), { maxLength: 40 }).map((rest) => ['v=0', ...rest]),
    newline: fc.constantFrom('\r\n', '\n'),
  }),
);
const SHAPES = [(sdp) => sdp, (sdp) => ({ type: 'offer', sdp }), (sdp) => ({ offer: { sdp } }), (sdp) => [{ sdp }]];

test('no address or port of the phone is left in a description, however it is wrapped', () => {
  fc.assert(
    fc.property(description, fc.constantFrom(...SHAPES), ({ at, lines, newline }, wrap) => {
      const passed = JSON.stringify(withoutAddresses(wrap(lines.join(newline))));
      for (const secret of [at, '61234', 'typ host', 'flx']) expect(passed).not.toContain(secret);
    }),
    RUNS,
  );
});

test('all else in a description survives, in order, and a second pass changes nothing', () => {
  fc.assert(
    fc.property(description, ({ at, lines, newline }) => {
      const passed = withoutAddresses(lines.join(newline));
      const kept = passed.split('\r\n');
      const harmless = (line) => HARMLESS.includes(line);
      expect(kept.filter(harmless)).toEqual(lines.filter(harmless));
      expect(kept.filter((line) => line.includes('candidate:'))).toEqual(
        lines
          .filter((line) => line === `a=${relayed(at)}`)
          .map(() => `a=${RELAY} raddr 0.0.0.0 rport 0 generation 0 ufrag dEad`),
      );
      expect(withoutAddresses(passed)).toBe(passed);
    }),
    RUNS,
  );
});

test('a trickled candidate passes only if it is a relay’s', () => {
  fc.assert(
    fc.property(host, (at) => {
      for (const candidate of direct(at)) {
        expect(withoutAddresses({ type: 'candidate', candidate: { candidate, sdpMid: '0' } })).toBeUndefined();
        expect(withoutAddresses([{ candidate }, { candidate: '' }])).toEqual([{ candidate: '' }]);
      }
      expect(withoutAddresses({ candidate: relayed(at), sdpMLineIndex: 0 })).toEqual({
        candidate: `${RELAY} raddr 0.0.0.0 rport 0 generation 0 ufrag dEad`,
        sdpMLineIndex: 0,
      });
    }),
    RUNS,
  );
});

test('an address is blanked in lines and fields that WebRTC does not use today', () => {
  fc.assert(
    fc.property(address, (at) => {
      const sdp = [`a=remote-candidates:1 ${at} 9`, `a=ssrc:1 cname:${at}`, `a=ssrc:1 cname:me@${at}`, `a=x:[${at}]:9`];
      const passed = withoutAddresses({ sdp: sdp.join('\r\n'), relatedAddress: at, [at]: true });
      expect(JSON.stringify(passed)).not.toContain(at);
    }),
    RUNS,
  );
});
