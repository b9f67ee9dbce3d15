import { chainCalled } from '../../places/stops/signs';
import type { Entry, Skip } from './entry';

/** OpenStreetMap's, which All the Places uses too. */
export type Tags = Partial<Record<string, string>>;

// prettier-ignore
export const TAGS_READ = [
  'amenity', 'highway', 'name', 'brand', 'ref', 'addr:city', 'access', 'hgv', 'capacity:hgv', 'fuel:HGV_diesel',
];

const NOT_FOR_TRUCKS: Skip = 'that are not marked as open to trucks';

const says = (value = 'no'): boolean => !['no', '0', 'private', 'destination', 'delivery'].includes(value);

function isForTrucks(tags: Tags): boolean {
  return tags.access === 'hgv' || [tags.hgv, tags['capacity:hgv'], tags['fuel:HGV_diesel']].some(says);
}

function isTruckStop(tags: Tags): boolean {
  const { name = '', brand = '' } = tags;
  const byName = chainCalled(brand) ?? chainCalled(name.replace(/#.*/, '')) ?? /truck ?(stop|plaza)/i.test(name);
  return Boolean(byName) || isForTrucks(tags);
}

function kindOf({ amenity, highway }: Tags): Entry['kind'] | undefined {
  if (highway === 'motorway_junction') return 'exit';
  if (amenity === 'fuel' || amenity === 'truck_stop') return 'fuel';
  if (highway === 'services' || highway === 'rest_area') return highway;
  return amenity === 'parking' ? amenity : undefined;
}

/** Nothing for what is no stop at all. In a `chosen` list, unlike in a whole map, each fuel station is meant. */
export function entryOfTags(tags: Tags, chosen: boolean): Entry | Skip | undefined {
  const kind = kindOf(tags);
  if (!kind) return undefined;
  const closed = tags.hgv === 'no' || tags.access === 'private';
  const unmarked = kind === 'parking' ? !isForTrucks(tags) : tags.amenity === 'fuel' && !chosen && !isTruckStop(tags);
  if (closed || unmarked) return NOT_FOR_TRUCKS;
  // A rest area's `ref` is the road authority's own.
  const ref = kind === 'exit' || kind === 'fuel' ? tags.ref : undefined;
  return { kind, name: tags.name, brand: tags.brand, ref, road: tags.road, town: tags['addr:city'] };
}
