import { isIPv6 } from 'node:net';
import type { SignalData } from '@tds/contract';

const NOWHERE = '0.0.0.0';
const CANDIDATE = /^\s*(a=)?candidate:|\styp\s/i;
/** RFC 8839, section 5.1: foundation, component, transport, priority, address and port, then the type. */
const RELAY_CANDIDATE = /^((?:a=)?candidate:[\w+/]+ \d+ \w+ \d+ [\w.:-]+ \d+ typ relay)( .*)?$/;
/** Of a candidate's extensions, these tie it to one round of ICE. The rest describe the phone's own network. */
const KEPT_EXTENSIONS = / (generation \d+|ufrag [\w+/]+|tcptype [a-z]+)(?= |$)/g;

/** An IPv6 address may follow a word and a colon, as in `cname:2001:db8::1`. Fingerprints have too many groups. */
function blankIfIPv6(run: string): string {
  const colon = run.indexOf(':') + 1;
  if (isIPv6(run)) return NOWHERE;
  return isIPv6(run.slice(colon)) ? run.slice(0, colon) + NOWHERE : run;
}

function blankAddresses(line: string): string {
  return line
    .replace(/\bIN[ \t]+IP[46][ \t]+\S+/gi, `IN IP4 ${NOWHERE}`)
    .replace(/\d{1,3}(\.\d{1,3}){3}/g, NOWHERE)
    .replace(/[\da-f:]+/gi, blankIfIPv6);
}

/** A relay candidate's own address is the relay's. Its `raddr` and `rport` are the phone's, as the relay sees it. */
function scrubLine(line: string): string | undefined {
  if (!CANDIDATE.test(line)) return blankAddresses(line);
  const [, relay, extensions = ''] = RELAY_CANDIDATE.exec(line) ?? [];
  return relay && `${relay} raddr ${NOWHERE} rport 0${(extensions.match(KEPT_EXTENSIONS) ?? []).join('')}`;
}

function scrubText(text: string): string | undefined {
  const kept = text.split(/\r\n|\r|\n/).flatMap((line) => scrubLine(line) ?? []);
  return kept.length > 0 ? kept.join('\r\n') : undefined;
}

/**
 * A signal with no address in it but those of relay candidates, whatever its shape. Any other candidate is cut from
 * a description or a list. Sent by itself, it takes the objects around it along, and the result is undefined.
 */
export function withoutAddresses(data: SignalData): SignalData | undefined {
  if (typeof data === 'string') return scrubText(data);
  if (data === null || typeof data !== 'object') return data;
  if (Array.isArray(data)) return data.map(withoutAddresses).filter((item) => item !== undefined);
  const fields = Object.entries(data).map(([key, value = null]) => [blankAddresses(key), withoutAddresses(value)]);
  return fields.some(([, value]) => value === undefined) ? undefined : Object.fromEntries(fields);
}
