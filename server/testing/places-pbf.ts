// Writes OSM PBF files, by https://wiki.openstreetmap.org/wiki/PBF_Format.
import { deflateSync } from 'node:zlib';

const ITEMS_A_BLOCK = 8000;

function varint(value) {
  const bytes = [];
  for (; value > 127; value = Math.floor(value / 128)) bytes.push((value % 128) + 128);
  return [...bytes, value];
}

const zigzag = (value) => (value < 0 ? -2 * value - 1 : 2 * value);
const number = (field, value) => [...varint(8 * field), ...varint(value)];
const nested = (field, bytes) => [...varint(8 * field + 2), ...varint(bytes.length), ...bytes];
const packed = (field, values) => nested(field, values.flatMap(varint));
const deltas = (field, values) =>
  packed(
    field,
    values.map((value, at) => zigzag(value - (values[at - 1] ?? 0))),
  );

function blob(type, content) {
  const data = [...number(2, content.length), ...nested(3, deflateSync(Buffer.from(content)))];
  const header = [...nested(1, Buffer.from(type)), ...number(3, data.length)];
  return Buffer.from([0, 0, 0, header.length, ...header, ...data]);
}

function block(items) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const groups = items.flatMap(({ id, tags = {}, lat, lng, nodes, ways }) => {
    const tagged = [...packed(2, Object.keys(tags).map(indexOf)), ...packed(3, Object.values(tags).map(indexOf))];
    if (nodes) return nested(2, nested(3, [...number(1, id), ...tagged, ...deltas(8, nodes)]));
    if (ways) {
      const members = [
        ...packed(
          8,
          ways.map(() => indexOf('outer')),
        ),
        ...deltas(9, ways),
        ...packed(
          10,
          ways.map(() => 1),
        ),
      ];
      return nested(2, nested(4, [...number(1, id), ...tagged, ...members]));
    }
    const [y, x] = [lat, lng].map((degrees) => zigzag(Math.round(degrees * 1e7)));
    return nested(2, nested(1, [...number(1, zigzag(id)), ...tagged, ...number(8, y), ...number(9, x)]));
  });
  return [
    ...nested(
      1,
      [...strings.keys()].flatMap((text) => nested(1, Buffer.from(text))),
    ),
    ...groups,
  ];
}

/** An item has `id` and `tags`, and then `lat` and `lng` as a node, `nodes` as a way or `ways` as a relation. */
export function osmPbf(items) {
  const blobs = [blob('OSMHeader', nested(4, Buffer.from('OsmSchema-V0.6')))];
  for (let from = 0; from < items.length; from += ITEMS_A_BLOCK)
    blobs.push(blob('OSMData', block(items.slice(from, from + ITEMS_A_BLOCK))));
  return Buffer.concat(blobs);
}

const junction = (id, ref, lat, lng) => ({ id, lat, lng, tags: { highway: 'motorway_junction', ...(ref && { ref }) } });

/** A made-up extract, with ways and relations ahead of their parts. */
export const EXTRACT = [
  { id: 1, ways: [5], tags: { type: 'multipolygon', highway: 'services', name: 'Blue Ridge Service Plaza' } },
  { id: 1, nodes: [1, 2, 3, 4], tags: { highway: 'motorway', ref: 'US 322;I 83' } },
  { id: 2, nodes: [1, 20], tags: { highway: 'motorway_link', ref: 'PA 441' } },
  { id: 3, nodes: [5, 21], tags: { highway: 'motorway', ref: 'I 83' } },
  { id: 4, nodes: [10, 11, 10], tags: { amenity: 'parking', hgv: 'designated' } },
  junction(1, '48', 40.27, -76.88),
  junction(2, '48', 40.276, -76.88),
  junction(3, '50A', 40.29, -76.89),
  junction(4, '', 40.3, -76.89),
  junction(5, '48', 39.29, -76.61),
  { id: 10, lat: 40.2, lng: -77.2 },
  { id: 11, lat: 40.202, lng: -77.198 },
  { id: 12, lat: 39.96, lng: -76.73 },
  { id: 13, lat: 39.962, lng: -76.728 },
  { id: 14, lat: 40.34, lng: -76.41, tags: { amenity: 'fuel', brand: "Love's", ref: '366' } },
  { id: 15, lat: 40.04, lng: -76.31, tags: { amenity: 'fuel', name: 'Dutch Diesel', 'fuel:HGV_diesel': 'yes' } },
  { id: 16, lat: 40.05, lng: -76.31, tags: { amenity: 'fuel', name: 'Petro-Canada' } },
  { id: 17, lat: 40.06, lng: -76.31, tags: { amenity: 'parking' } },
  { id: 18, lat: 39.83, lng: -77.23, tags: { highway: 'rest_area' } },
  { id: 19, lat: 39.84, lng: -77.23, tags: { highway: 'rest_area', hgv: 'no' } },
  { id: 5, nodes: [12, 13, 12] },
];
