import type { addProtocol, Map as LibreMap, MapOptions, Marker } from 'maplibre-gl';
import { fetchPart } from '@/components/shared/deferred';
import { FONTS } from '@/constants/theme';
import { ZOOM } from '@/utils/map-view';
import { drawImage } from './images';

export interface Libre {
  map: LibreMap;
  Marker: typeof Marker;
  addProtocol: typeof addProtocol;
}

/** `options` is asked once MapLibre has arrived, and gives null if the map is no longer wanted. Rejects without WebGL. */
export async function openLibre(options: () => MapOptions | null): Promise<Libre | undefined> {
  const [{ Map, Marker, addProtocol }] = await Promise.all([
    fetchPart(() => import('maplibre-gl')),
    // A letter is drawn once, in whatever font is there by then.
    Promise.allSettled([FONTS.body, FONTS.strong].map((font) => document.fonts.load(`16px ${font}`))),
  ]);
  const wanted = options();
  if (!wanted) return undefined;
  const map = new Map({
    ...wanted,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    minZoom: ZOOM.min,
    attributionControl: false,
    fadeDuration: 0,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => map.addImage(id, ...drawImage(id)));
  await map.once('style.load');
  return { map, Marker, addProtocol };
}
