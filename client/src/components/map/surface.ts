import type { Point } from '@tds/contract';
import type { Ref } from 'react';
import type { Area } from '@/utils/map-area';
import type { MapMarker } from '@/utils/map-markers';

export interface MapCamera {
  show(area: Area): void;
  zoomBy(levels: number): void;
  /** Keeps the zoom, and brings the point to this share of the map's height, counted from the top. */
  bringTo(point: Point, fromTop: number): void;
}

/** What the phone's map and the browser's both offer. Neither is ever given a person's position to draw. */
export interface MapSurfaceProps {
  /** Set once the map can be moved. */
  ref: Ref<MapCamera>;
  start: Area;
  markers: MapMarker[];
  chosenKey?: string;
  draftPin: Point | null;
  /** The height of what covers the map's lower edge, where its credit would be. */
  coveredBelow: number;
  onAreaChange(area: Area): void;
  onPress(point: Point): void;
  onLongPress(point: Point): void;
  onMarkerPress(marker: MapMarker): void;
  onDraftMove(point: Point): void;
  onUnavailable(): void;
}

export const ZOOM = { min: 1, max: 18 };
