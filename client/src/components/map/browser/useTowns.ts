import { useQueries, useQuery } from '@tanstack/react-query';
import type { Point } from '@tds/contract';
import { touches } from '@/utils/map-area';
import { areaOf, type MapView, type Size } from '@/utils/map-view';
import { mapFile } from './files';

/** Further out, the outlines' own cities are named. */
export const TOWN_ZOOM = 7;

export interface Town extends Point {
  name: string;
  population: number;
}

type Row = [name: string, lng: number, lat: number, population: number];
interface TownIndex {
  tileDegrees: number;
  /** The south-west corner of each tile that has a town. */
  tiles: [lng: number, lat: number][];
}

const combine = (tiles: { data?: Row[] }[]): Town[] =>
  tiles.flatMap(({ data = [] }) => data.map(([name, lng, lat, population]) => ({ name, lng, lat, population })));

/** The towns of the tiles that a view touches. A tile is some 250 km across, so asking for it tells only the region. */
export function useTowns(view: MapView, size: Size): Town[] {
  const close = view.zoom >= TOWN_ZOOM;
  const { data: index } = useQuery({ ...mapFile<TownIndex>('basemap/towns'), enabled: close });
  const { tiles = [], tileDegrees: side = 0 } = (close && index) || {};
  const area = areaOf(view, size);
  const queries = tiles
    .filter(([lng, lat]) => touches(area, [lng, lat, lng + side, lat + side]))
    .map((corner) => mapFile<Row[]>(`basemap/towns/${corner.join('_')}`));
  return useQueries({ queries, combine });
}
