import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { NO_COORDINATES, type Entry, type Sink } from './entry';
import { piecesOf, type SourceFile } from './file';
import { middleOf } from './outline';
import { entryOfTags, TAGS_READ, type Tags } from './tags';

type Item = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

/** What is left to look up after the first pass. Only this is held in memory, whatever the size of the file. */
interface Wanted {
  exits: Map<number, { entry: Entry; corner: number[]; roads: string[] }>;
  areas: { entry: Entry; wayIds: number[] }[];
  ways: Map<number, number[] | undefined>;
  nodes: Map<number, number[] | undefined>;
}

/** The library throws where a stream should call back, which would end the process. */
class Blocks extends OSMTransform {
  override _transform(piece: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(piece, encoding, done);
    } catch (cause) {
      done(new Error(`it is damaged (${(cause as Error).message})`, { cause }));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (cause) {
      done(new Error('it is cut short, in the middle of a block', { cause }));
    }
  }
}

function learnWay({ ways, nodes }: Wanted, id: number, refs: number[]): void {
  ways.set(id, refs);
  for (const ref of refs) if (!nodes.has(ref)) nodes.set(ref, undefined);
}

function noteStop(wanted: Wanted, sink: Sink, item: Item): void {
  const entry = item.tags && entryOfTags(item.tags, false);
  if (!entry) return;
  if (typeof entry === 'string') return sink.take(entry, NO_COORDINATES);
  if (item.type === 'node') {
    const corner = [item.lon, item.lat];
    if (entry.kind === 'exit') wanted.exits.set(item.id, { entry, corner, roads: [] });
    else sink.take(entry, middleOf([corner]));
  } else if (item.type === 'way') {
    wanted.areas.push({ entry, wayIds: [item.id] });
    learnWay(wanted, item.id, item.refs);
  } else {
    const wayIds = item.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    wanted.areas.push({ entry, wayIds });
    for (const id of wayIds) if (!wanted.ways.has(id)) wanted.ways.set(id, undefined);
  }
}

function notePart(wanted: Wanted, item: Item): void {
  if (item.type === 'node' && wanted.nodes.has(item.id)) wanted.nodes.set(item.id, [item.lon, item.lat]);
  if (item.type !== 'way') return;
  if (wanted.ways.has(item.id)) learnWay(wanted, item.id, item.refs);
  const { highway, ref } = item.tags ?? {};
  // A ramp carries the number of the road that it leads to.
  if (!highway || !ref || highway.endsWith('_link')) return;
  for (const node of item.refs) wanted.exits.get(node)?.roads.push(...ref.split(/ ?; ?/));
}

/** Where roads run together, the exit's number is most likely the Interstate's, or that of the road which goes on. */
function roadOf(roads: string[]): string {
  const weight = (road: string): number =>
    roads.filter((other) => other === road).length + (/^I\b/.test(road) ? roads.length : 0);
  return [...new Set(roads)].sort((a, b) => weight(b) - weight(a)).join(';');
}

/** Reads the file up to three times, so its items may come in any order. */
export async function readOsm(file: SourceFile, sink: Sink): Promise<void> {
  const wanted: Wanted = { exits: new Map(), areas: [], ways: new Map(), nodes: new Map() };
  const pass = (name: string, visit: (item: Item) => void): Promise<void> =>
    pipeline(
      piecesOf(file, sink, name),
      new Blocks({ withTags: { node: TAGS_READ, way: TAGS_READ, relation: TAGS_READ } }, { readableHighWaterMark: 1 }),
      async (blocks: AsyncIterable<Item[]>) => {
        for await (const block of blocks) block.forEach(visit);
      },
    );

  sink.credit('© OpenStreetMap contributors');
  await pass('stops', (item) => noteStop(wanted, sink, item));
  const lacksWays = [...wanted.ways.values()].includes(undefined);
  if (wanted.exits.size + wanted.areas.length > 0) await pass('roads and outlines', (item) => notePart(wanted, item));
  if (lacksWays) await pass('corners', (item) => item.type === 'node' && notePart(wanted, item));

  for (const { entry, corner, roads } of wanted.exits.values())
    sink.take({ ...entry, road: roadOf(roads) }, middleOf([corner]));
  for (const { entry, wayIds } of wanted.areas) {
    const corners = wayIds.flatMap((id) => wanted.ways.get(id) ?? []).map((id) => wanted.nodes.get(id));
    sink.take(entry, middleOf(corners.filter((corner) => corner !== undefined)));
  }
}
