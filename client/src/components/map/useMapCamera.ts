import type { Point } from '@tds/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { areaAround, SPAN, UNITED_STATES, type Area } from '@/utils/map-area';
import type { MapCamera } from './surface';

/** How long the map waits for a position before it opens on the whole country. */
const PATIENCE_MS = 1500;
/** The middle of what the composer's sheet leaves in sight. */
const ABOVE_SHEET = 0.2;

interface Steering {
  /** Where the map opens. Undefined until that is known. */
  start?: Area;
  /** What the map shows. */
  area?: Area;
  camera: MapCamera | null;
  setCamera(camera: MapCamera | null): void;
  setArea(area: Area): void;
  show(area: Area): void;
  showMyArea(): void;
}

export function useMapCamera(draftPin: Point | null): Steering {
  const { t } = useTranslation();
  const { sensor, feedback } = useSession();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [start, setStart] = useState<Area>();
  const [area, setArea] = useState<Area>();
  const firstPin = useRef(draftPin);

  useEffect(() => {
    const open = (point: Point | null): void =>
      setStart((known) => known ?? (point ? areaAround(point, SPAN.region) : UNITED_STATES));
    if (firstPin.current) return open(firstPin.current);
    const patience = setTimeout(() => open(null), PATIENCE_MS);
    void sensor.blurredPoint().then(open);
    return () => clearTimeout(patience);
  }, [sensor]);

  const { lat, lng } = draftPin ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) camera?.bringTo({ lat, lng }, ABOVE_SHEET);
  }, [camera, lat, lng]);

  /** Without a map to move, the list still follows a search. */
  const show = (next: Area): void => (camera ? camera.show(next) : setArea(next));
  async function showMyArea(): Promise<void> {
    const point = await sensor.blurredPoint();
    if (point) show(areaAround(point, SPAN.region));
    else feedback.toast(t('map.noPosition'));
  }
  return { start, area, camera, setCamera, setArea, show, showMyArea };
}
