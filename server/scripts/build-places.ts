import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { GAZETTEER_FILE, type Gazetteer } from '../src/places/gazetteer';
import { readOutlines, RegionTable } from './places/regions';
import { readTowns, readZipCodes, unlabelNamesakes } from './places/towns';

function compile(): Gazetteer {
  const regions = new RegionTable();
  const outlines = readOutlines(regions);
  const towns = readTowns(regions);
  const zipCodes = readZipCodes(towns, regions);
  unlabelNamesakes(towns, zipCodes);
  towns.sort((a, b) => Number(b.labelled) - Number(a.labelled));
  const positions = new Map(towns.map((town, at) => [town, at]));
  const index = towns
    .flatMap(({ key, otherKeys }, at) => [{ key, entry: at }, ...otherKeys.map((key) => ({ key, entry: ~at }))])
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  return {
    regions: regions.list,
    outlines,
    towns: {
      name: towns.map(({ name }) => name),
      lat: towns.map(({ lat }) => lat),
      lng: towns.map(({ lng }) => lng),
      population: towns.map(({ population }) => population),
      region: towns.map(({ region }) => region),
    },
    labelled: towns.filter(({ labelled }) => labelled).length,
    keys: index.map(({ key }) => key),
    keyTowns: index.map(({ entry }) => entry),
    zipCodes: Object.fromEntries(zipCodes.map(({ code, town, lat, lng }) => [code, [positions.get(town)!, lat, lng]])),
  };
}

const compiled = compile();
// A server that starts meanwhile must never read half a file.
const draft = `${GAZETTEER_FILE}.${process.pid}`;
mkdirSync(dirname(GAZETTEER_FILE), { recursive: true });
writeFileSync(draft, gzipSync(JSON.stringify(compiled)));
renameSync(draft, GAZETTEER_FILE);
console.log(`Compiled ${compiled.towns.name.length} places into ${GAZETTEER_FILE}`);
