import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Sink } from './entry';

export interface SourceFile {
  path: string;
  size: number;
}

export function bytesOf({ path }: SourceFile, start: number, length: number): Promise<Buffer> {
  return buffer(createReadStream(path, { start: Math.max(0, start), end: start + length - 1 }));
}

/** One pass over the file, a piece at a time. */
export async function* piecesOf({ path, size }: SourceFile, sink?: Sink, pass?: string): AsyncGenerator<Buffer> {
  let done = 0;
  for await (const piece of createReadStream(path) as AsyncIterable<Buffer>) {
    yield piece;
    sink?.progress((done += piece.length) / size, pass);
  }
}
