import { renameSync, writeFileSync } from 'node:fs';
import { packLine, type Road, type RoadsFile } from '@tds/contract';
import { positionOf, ROADS_FILE } from '../src/places/roads/file';
import { withJunctions } from './roads/junctions';
import { readLists } from './roads/lists';

const lines = withJunctions(readLists());
const refs = [...new Set(lines.map(({ ref }) => ref))].sort(new Intl.Collator('en', { numeric: true }).compare);
const roads = refs.map((ref): Road => ({
  ref,
  number: ref.startsWith('H-') ? ref.replace('-', '') : ref.replace(/^\w+-/, ''),
  country: /^[IH]-/.test(ref) ? 'US' : 'CA',
  lines: lines.filter((line) => line.ref === ref).map(({ points }) => packLine(points.map(positionOf))),
}));
// A server that starts meanwhile must never read half a file.
const draft = `${ROADS_FILE}.${process.pid}`;
writeFileSync(draft, JSON.stringify({ roads } satisfies RoadsFile));
renameSync(draft, ROADS_FILE);
console.log(`Compiled ${roads.length} highways into ${ROADS_FILE}`);
