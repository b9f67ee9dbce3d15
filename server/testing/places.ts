import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { readSource } from '../src/admin/import/read';
import { buildAtlas } from '../src/places/stops/atlas';

/** Gives a function that writes a file and returns its path. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'tds-places-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
}

export async function read(path) {
  const reading = { records: [], skipped: new Map() };
  await readSource(path, reading, () => {});
  return { records: reading.records, skipped: Object.fromEntries(reading.skipped) };
}

export async function atlasOf(...paths) {
  const stored = [];
  for (const sourceId of paths)
    stored.push(...(await read(sourceId)).records.map((record, position) => ({ ...record, sourceId, position })));
  return buildAtlas(stored, []);
}

export const geoJson = (features, more = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    ...more,
    features: features.map(([lat, lng, properties, geometry = { type: 'Point', coordinates: [lng, lat] }]) => ({
      type: 'Feature',
      properties,
      geometry,
    })),
  });

/** The coordinates are made up, a little way from each town. */
export const STOPS_CSV = `name,brand,ref,lat,lng
Love's Travel Stop,Love's,412,35.30,-78.60
Love's,Love's,41,35.50,-98.97
Travel Centers of America,TA,,34.89,-117.03
Flying J,Flying J,,34.90,-117.01
Flying J Travel Plaza,,,41.13,-104.83
Flying J,Flying J,,41.59,-87.35
Pilot Travel Center #457,,,39.20,-85.93
Pilot,Pilot,,39.96,-83.00
Pilot,Pilot,,45.73,-94.95
Sadler's,Pilot,,36.69,-77.55
San Simon Rest Area,,,32.26,-109.22
Big Sky Truck Stop,,,45.78,-108.50
`;
