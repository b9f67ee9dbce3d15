import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import type { DumpedRow } from '../database/engine/dump';

// The file is gzipped lines: a JSON header, then a table's name, a tab and a JSON row on each, then the last line.
const FORMAT = 'truck-driver-social backup';
const VERSION = 1;
const LAST_LINE = 'end';

const Header = z.object({ format: z.literal(FORMAT), version: z.number() }).loose();
const Origin = z.object({ migration: z.string(), madeAt: z.iso.datetime() });
export type Origin = z.infer<typeof Origin>;

/** The file gets its name only once it is whole and on the disk. */
export async function writeBackup(file: string, origin: Origin, rows: AsyncIterable<DumpedRow>): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, version: VERSION, ...origin })}\n`;
    for await (const row of rows) yield `${row.join('\t')}\n`;
    yield `${LAST_LINE}\n`;
  }
  const draft = `${file}.${process.pid}.partial`;
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true }));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Not `readline`, which in newer versions of Node also breaks at U+2028, and a message can hold that. */
async function* linesOf(file: string): AsyncGenerator<string, void> {
  const text = createGunzip().setEncoding('utf8');
  pipeline(createReadStream(file), text).catch(() => 'The loop below meets the same error.');
  let rest = '';
  for await (const piece of text) {
    const lines = (piece as string).split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop()!;
    yield* lines;
  }
}

/** Reads the file to its end, where gzip's checksum is, and throws the reason if it cannot be restored. */
export async function checkBackup(file: string): Promise<Origin> {
  let header: z.infer<typeof Header> | undefined;
  let last: string | undefined;
  try {
    for await (last of linesOf(file)) header ??= Header.parse(JSON.parse(last));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    last = undefined;
  }
  if (!header) throw new Error(`${file} is not a backup of Truck Driver Social, or it is damaged.`);
  if (header.version !== VERSION)
    throw new Error(`${file} has format ${header.version}, and this version reads format ${VERSION}. Upgrade first.`);
  if (last !== LAST_LINE) throw new Error(`${file} is cut short or damaged.`);
  return Origin.parse(header);
}

export async function* readRows(file: string): AsyncGenerator<DumpedRow> {
  const lines = linesOf(file);
  await lines.next();
  // JSON escapes its own tabs.
  for await (const line of lines) if (line !== LAST_LINE) yield line.split('\t') as DumpedRow;
}
