import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { LOOPBACK } from '../../config/settings';
import type { Sink } from './entry';

const MOST_REDIRECTS = 5;

const isLocal = ({ hostname }: URL): boolean => LOOPBACK.test(hostname.replace(/^\[|\]$/g, ''));

/** Redirects are followed here, since `fetch` would follow one from https to http. */
async function request(first: URL): Promise<Response> {
  if (first.username || first.password) throw new Error('an address cannot hold a password. Download the file first');
  for (let [url, redirects] = [first, 0]; redirects <= MOST_REDIRECTS; redirects++) {
    if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLocal(url) && isLocal(first)))
      throw new Error(`${redirects > 0 ? 'it redirects, and ' : ''}only https addresses are fetched`);
    const answer = await fetch(url, { redirect: 'manual' }).catch((error: Error) => {
      throw new Error(`${url.host} cannot be reached (${((error.cause ?? error) as Error).message})`);
    });
    if (answer.ok) return answer;
    await answer.body?.cancel();
    const next = answer.headers.get('location');
    if (!next) throw new Error(`${url.host} answered ${answer.status} ${answer.statusText}`.trim());
    url = new URL(next, url);
  }
  throw new Error('it redirects too many times');
}

export async function download(url: URL, path: string, sink: Sink): Promise<void> {
  const { body, headers } = await request(url);
  const size = Number(headers.get('content-length') ?? Infinity);
  async function* pieces(): AsyncGenerator<Uint8Array> {
    let done = 0;
    try {
      for await (const piece of (body as ReadableStream<Uint8Array> | null) ?? []) {
        sink.progress(Math.min(1, (done += piece.length) / size), 'download');
        yield piece;
      }
    } catch (cause) {
      throw new Error('the download was cut short', { cause });
    }
  }
  await pipeline(pieces, createWriteStream(path));
}
