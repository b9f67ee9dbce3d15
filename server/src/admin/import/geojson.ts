import { pipeline } from 'node:stream/promises';
import type { Point } from '@tds/contract';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { entryOfRow, findColumns, guessNameColumn } from './columns';
import type { Entry, Sink, Skip } from './entry';
import { bytesOf, piecesOf, type SourceFile } from './file';
import { middleOf } from './outline';
import { entryOfTags, type Tags } from './tags';

const NO_STOP: Skip = 'that are something else, such as a shop, a hotel or a road';
const HEAD_BYTES = 4096;

/** As loosely as a file may have it. */
interface Feature {
  properties?: Record<string, unknown> | null;
  geometry?: { type?: unknown; coordinates?: unknown } | null;
}

function cornersOf(coordinates: unknown): number[][] {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(cornersOf) : [coordinates];
}

function pointOf({ geometry }: Feature): Point | Skip {
  return /LineString/.test(String(geometry?.type)) ? NO_STOP : middleOf(cornersOf(geometry?.coordinates));
}

/** All the Places gives as `ref` whatever key a chain's site has, which is often not the number on the sign. */
function withSignNumberOnly(tags: Tags): Tags {
  const shown: (string | undefined)[] = `${tags.website} ${tags.branch}`.split(/\W/);
  return shown.includes(tags.ref) ? tags : { ...tags, ref: undefined };
}

function entryOf({ properties }: Feature, fromAllThePlaces: boolean): Entry | Skip {
  const given = Object.entries(properties ?? {}).filter(([, value]) => typeof value !== 'object');
  const tags: Record<string, string> = Object.fromEntries(given.map(([key, value]) => [key, String(value)]));
  if ([tags.amenity, tags.highway, tags.shop, tags.tourism].some((value = '') => /^[a-z_]+$/.test(value)))
    return entryOfTags(fromAllThePlaces ? withSignNumberOnly(tags) : tags, true) ?? NO_STOP;
  const [headings, cells] = [Object.keys(tags), Object.values(tags)];
  const columns = findColumns(headings);
  columns.name ??= guessNameColumn(headings, columns, cells);
  return entryOfRow(columns, cells);
}

async function* asText(pieces: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const piece of pieces) yield decoder.decode(piece, { stream: true });
}

export async function readGeoJson(file: SourceFile, sink: Sink): Promise<void> {
  const fromAllThePlaces = (await bytesOf(file, 0, HEAD_BYTES)).includes('"@spider"');
  await pipeline(
    asText(piecesOf(file, sink)),
    new Parser({ streamValues: false }),
    new Pick({ filter: 'features' }),
    new StreamArray(),
    async (features: AsyncIterable<{ value: Feature | null }>) => {
      for await (const { value } of features) sink.take(entryOf(value ?? {}, fromAllThePlaces), pointOf(value ?? {}));
    },
  ).catch((cause: Error) => {
    throw new Error(`it is cut short, or is not valid GeoJSON (${cause.message})`, { cause });
  });
}
