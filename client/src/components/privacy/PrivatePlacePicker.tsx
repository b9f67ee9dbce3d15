import type { Point } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Credits } from '@/components/map/Credits';
import { ZoomButtons } from '@/components/map/MapControls';
import { MapSurface } from '@/components/map/MapSurface';
import { DOT_BOX, DotFace } from '@/components/map/SignFace';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { goBack, Page } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { useSettings } from '@/hooks/accounts/useSettings';
import { useCredits } from '@/hooks/map/useStreets';
import { useSafeguards } from '@/hooks/location/useSafeguards';
import { UNITED_STATES } from '@/utils/map-area';
import { SMALLEST_CELL_DEGREES } from '@/utils/map-cells';
import { viewAround, viewOf, ZOOM, type Frame, type MapView } from '@/utils/map-view';
import { PrivatePlaceSheet } from './PrivatePlaceSheet';

/** A phone then shows some 55 km across, and 2 km are a dozen points. */
const CLOSEST = 8.7;
/** Further out, a tap zooms in and picks nothing. */
const PICKS_FROM = ZOOM.region;
const ZOOM_STEP = 3.5;

const onGrid = (degrees: number): number => Math.round(degrees / SMALLEST_CELL_DEGREES) * SMALLEST_CELL_DEGREES;

/**
 * Nothing here tells the server or the map's provider more than a region: there is no search, no stop, no basemap and
 * no close zoom, the app draws the picked spot itself, and the map is never centred on it.
 */
export function PrivatePlacePicker(): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const kept = useSafeguards();
  const [frame, setFrame] = useState<Frame>();
  const [view, setView] = useState<MapView>();
  const [spot, setSpot] = useState<Point>();
  const [naming, setNaming] = useState(false);
  const [unavailable, setUnavailable] = useState(false);
  const credits = useCredits(false, CLOSEST);
  if (frame && !view) setView(viewOf(UNITED_STATES, frame));
  const close = view !== undefined && view.zoom >= PICKS_FROM;

  function zoomTo({ lat, lng }: Point, levels: number): void {
    setView(viewAround({ lat: onGrid(lat), lng: onGrid(lng) }, Math.min(view!.zoom + levels, CLOSEST), frame!));
  }
  const step = unavailable ? 'unavailable' : close || spot ? (`tap.${units}` as const) : 'zoomFirst';
  return (
    <Page
      wide
      title={t('map.privatePlace.title')}
      footer={
        <>
          <Announce kind="strong">{t(`map.privatePlace.${step}`)}</Announce>
          <Words kind="caption" tone="muted">
            {t('map.privatePlace.why')}
          </Words>
          <Button large label={t('map.privatePlace.confirm')} disabled={!spot} onPress={() => setNaming(true)} />
        </>
      }
    >
      <View
        testID="map-area"
        className="flex-1 overflow-hidden bg-mapLand"
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height, top: 0, bottom: 0 })
        }
      >
        {frame && view && (
          <MapSurface
            label={t('map.privatePlace.label')}
            view={view}
            frame={frame}
            maxZoom={CLOSEST}
            overlays={
              spot && [
                { point: spot, box: DOT_BOX, face: <DotFace icon="home" />, label: t('map.privatePlace.picked') },
              ]
            }
            onView={setView}
            onPress={(point) => (close ? setSpot(point) : zoomTo(point, ZOOM_STEP))}
            onUnavailable={() => setUnavailable(true)}
          />
        )}
        <View className="absolute right-3 top-3 gap-2">
          {view && <ZoomButtons onZoom={(levels) => zoomTo(view.centre, levels)} />}
        </View>
        <Credits credits={credits} className="absolute bottom-1 right-2" />
      </View>
      {naming && (
        <PrivatePlaceSheet
          first={kept?.places.length === 0}
          spot={spot}
          onClose={() => setNaming(false)}
          onAdded={goBack}
        />
      )}
    </Page>
  );
}
