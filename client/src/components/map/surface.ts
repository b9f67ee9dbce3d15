import type { Plan, Point } from '@tds/contract';
import type { ReactElement } from 'react';
import type { Frame, MapView, Pixel, Size } from '@/utils/map-view';

/** A face's size, and the spot in it that lies on its point. */
export type FaceBox = Size & Pixel;

export interface Drawn {
  point: Point;
  box: FaceBox;
  face: ReactElement;
  label: string;
  /** Makes it draggable. */
  onMove?(point: Point): void;
}

export interface MapMarker extends Drawn {
  key: string;
  /** Changes whenever the face does. */
  look: string;
  /** A higher one lies on top. */
  layer: number;
  hint?: string;
  chosen?: boolean;
  onPress?(): void;
}

/** What the phone's map and the browser's both offer. */
export interface MapSurfaceProps {
  /** The map glides to any view that it has not itself reported. */
  view: MapView;
  frame: Frame;
  label?: string;
  markers?: MapMarker[];
  /** Drawn by the app on top of the map, whose provider is never given their points. */
  overlays?: Drawn[];
  corridor?: Plan['path'];
  /** Lets the browser fetch pieces of the server's basemap. */
  streets?: boolean;
  maxZoom?: number;
  /** A picture, which takes no touch. */
  still?: boolean;
  onView?(view: MapView): void;
  onPress?(point: Point): void;
  onLongPress?(point: Point): void;
  onUnavailable?(): void;
}

/** How much of the map shows through a run's corridor. */
export const CORRIDOR_OPACITY = 0.25;
