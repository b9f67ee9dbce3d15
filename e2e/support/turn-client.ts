import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

// RFC 8489 and RFC 8656.
const COOKIE = Buffer.from('2112a442', 'hex');
const [ALLOCATE, REFRESH, CREATE_PERMISSION] = [0x3, 0x4, 0x8];
const [USERNAME, INTEGRITY, ERROR, PEER, REALM, NONCE, TRANSPORT] = [0x6, 0x8, 0x9, 0x12, 0x14, 0x15, 0x19];
const [UNAUTHORIZED, STALE_NONCE] = [401, 438];

const short = (value) => Buffer.from([value >> 8, value & 0xff]);
const attribute = (type, value) =>
  Buffer.concat([short(type), short(value.length), value, Buffer.alloc(-value.length & 3)]);

function attributesOf(message) {
  const found = {};
  for (let at = 20; at < message.length;) {
    const length = message.readUInt16BE(at + 2);
    found[message.readUInt16BE(at)] = message.subarray(at + 4, at + 4 + length);
    at += 4 + length + (-length & 3);
  }
  return found;
}

/** Enough of TURN to see what a relay grants. Each request gives 'ok' or the error's number. */
export function turnClient({ urls: [url], username, credential }) {
  const socket = createSocket('udp4').bind(0, '127.0.0.1').unref();
  let challenge;

  async function send(method, attributes) {
    const id = randomBytes(12);
    const message = (body, more = 0) => Buffer.concat([short(method), short(body.length + more), COOKIE, id, body]);
    let body = Buffer.concat(attributes);
    if (challenge) {
      const [realm, nonce] = [challenge[REALM], challenge[NONCE]];
      body = Buffer.concat([
        body,
        attribute(USERNAME, Buffer.from(username)),
        attribute(REALM, realm),
        attribute(NONCE, nonce),
      ]);
      const key = createHash('md5').update(`${username}:${realm}:${credential}`).digest();
      body = Buffer.concat([body, attribute(INTEGRITY, createHmac('sha1', key).update(message(body, 24)).digest())]);
    }
    socket.send(message(body), Number(url.split(':').at(-1)), '127.0.0.1');
    const answer = attributesOf((await once(socket, 'message'))[0]);
    if (answer[NONCE]) challenge = answer;
    return answer[ERROR] ? answer[ERROR][2] * 100 + answer[ERROR][3] : 'ok';
  }

  async function ask(method, ...attributes) {
    const outcome = await send(method, attributes);
    return [UNAUTHORIZED, STALE_NONCE].includes(outcome) ? send(method, attributes) : outcome;
  }

  return {
    allocate: () => ask(ALLOCATE, attribute(TRANSPORT, Buffer.from([17, 0, 0, 0]))),
    refresh: () => ask(REFRESH),
    permit(address) {
      const masked = address.split('.').map((part, index) => part ^ COOKIE[index]);
      return ask(CREATE_PERMISSION, attribute(PEER, Buffer.from([0, 1, 0, 0, ...masked])));
    },
  };
}
