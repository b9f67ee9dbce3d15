import { statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { unescape } from 'node:querystring';
import type { StopRecord } from '../../places/stops/stop';
import { readCsv } from './csv';
import { download } from './download';
import { recordOf, type Sink, type Skip } from './entry';
import { bytesOf } from './file';
import { readGeoJson } from './geojson';
import { readOsm } from './osm';

export interface Reading {
  records: StopRecord[];
  skipped: Map<Skip, number>;
  usualCredit?: string;
}

const addressIn = (source: string): URL | null => (/^[a-z]+:\/\//i.test(source) ? URL.parse(source) : null);

/** Never more than the file's own name: a path or an address can hold a user's name or a key. */
export function fileNameOf(source: string): string {
  const url = addressIn(source);
  return (url ? unescape(basename(url.pathname)) : basename(source)) || 'download';
}

export const count = (number: number): string => number.toLocaleString('en-US');

export function reasons(skipped: Reading['skipped']): string[] {
  return [...skipped].map(([reason, times]) => `${count(times)} ${reason}`);
}

/** A format is known by its first bytes, since an address often has no ending. */
async function readFile(path: string, sink: Sink): Promise<void> {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isFile()) throw new Error(found ? 'it is not a file' : 'there is no such file');
  if (found.size === 0) throw new Error('it is empty');
  const file = { path, size: found.size };
  const head = await bytesOf(file, 0, 64);
  if (head.includes('OSMHeader')) return readOsm(file, sink);
  if (/^\s*\{/.test(head.toString())) return readGeoJson(file, sink);
  if (/^\s*</.test(head.toString())) throw new Error('it is a web page or XML, and not CSV, GeoJSON or OSM PBF');
  if (/^(504b0304|1f8b|d0cf11e0)/.test(head.toString('hex')))
    throw new Error('it is an archive or a workbook. Unpack it, or save it as CSV');
  return readCsv(file, sink);
}

async function readAddress(url: URL, sink: Sink): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'tds-import-'));
  try {
    await download(url, join(folder, 'source'), sink);
    await readFile(join(folder, 'source'), sink);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Adds what a path or an address holds to `into`. One that holds nothing of use is refused, as a likely mistake. */
export async function readSource(source: string, into: Reading, progress: Sink['progress']): Promise<void> {
  const { records, skipped } = into;
  const before = records.length;
  const take: Sink['take'] = (entry, point) => {
    const record = typeof entry === 'string' ? entry : typeof point === 'string' ? point : recordOf(entry, point);
    if (typeof record === 'string') skipped.set(record, (skipped.get(record) ?? 0) + 1);
    else records.push(record);
  };
  const sink: Sink = { take, progress, credit: (text) => (into.usualCredit = text) };
  try {
    const url = addressIn(source);
    await (url ? readAddress(url, sink) : readFile(source, sink));
    if (records.length === before)
      throw new Error(
        `it holds no stops or exits${skipped.size > 0 ? `, only ${reasons(skipped).join(' and ')}` : ''}`,
      );
  } catch (cause) {
    throw new Error(`Cannot import ${fileNameOf(source)}: ${(cause as Error).message}. Nothing was changed.`, {
      cause,
    });
  }
}
