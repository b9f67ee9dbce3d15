import type { Activity, Point } from '@tds/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { ComposerSheet } from '@/components/activity/ComposerSheet';
import { Banner } from '@/components/shared/Banner';
import { SlowWarning } from '@/components/shared/SlowWarning';
import { Words } from '@/components/shared/Words';
import { TabPage, useTabBarRoom } from '@/components/shell/TabPage';
import { usePinsInArea } from '@/hooks/map/useActivitiesInArea';
import { useComposer } from '@/hooks/activities/useComposer';
import { vibrate } from '@/services/haptics';
import { areaAround, centreOf, isOneSpot, SPAN, UNITED_STATES, widthOf, withMargin, type Area } from '@/utils/map-area';
import type { MapFilter } from '@/utils/map-filter';
import { arrangeMarkers, type MapMarker } from '@/utils/map-markers';
import { AreaList } from './AreaList';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { MapSurface } from './MapSurface';
import { MapToolbar } from './MapToolbar';
import { useMapCamera } from './useMapCamera';

type Mode = { is: 'browsing'; chosen?: string } | { is: 'aiming' } | { is: 'listing'; spot?: Area };

const BROWSING: Mode = { is: 'browsing' };
const AIMING: Mode = { is: 'aiming' };
const EVERYTHING: MapFilter = { when: 'any' };
/** The height of a row above the tab bar: the footer, or the composer's bar for a waiting draft. */
const ROW = 72;
/** The share of the map's height, from the top, at which a pin is clear of the filters and of its own card. */
const ABOVE_CARD = 0.4;

export function ActivityMap(): ReactElement {
  const { t } = useTranslation();
  const composer = useComposer();
  const room = useTabBarRoom() + (composer.draft ? ROW : 0);
  const { width } = useWindowDimensions();
  const draftPin = (composer.open && composer.draft?.pin) || null;
  const { start, area, camera, setCamera, setArea, show, showMyArea } = useMapCamera(draftPin);
  const [mode, setMode] = useState(BROWSING);
  const [filter, setFilter] = useState(EVERYTHING);
  const [unavailable, setUnavailable] = useState(false);
  const pins = usePinsInArea(area, filter);
  // A failed request has no data, and the pins already drawn are better than none.
  const [found, setFound] = useState(pins.data);
  if (pins.data && pins.data !== found) setFound(pins.data);
  // The count of an earlier view would be a wrong answer about this one.
  const count = pins.isPlaceholderData ? undefined : pins.data?.total;

  const view = area ?? start ?? UNITED_STATES;
  const scale = widthOf(view) / width;
  const markers = useMemo(() => arrangeMarkers(found?.activities ?? [], found?.clusters ?? [], scale), [found, scale]);
  const chosen = mode.is === 'browsing' ? found?.activities.find(({ id }) => id === mode.chosen) : undefined;
  const listing = mode.is === 'listing' && !composer.open;

  function dropPin(point: Point): void {
    vibrate('drop');
    setMode(BROWSING);
    if (composer.open) composer.movePin(point);
    else composer.startAt(point);
  }
  function pressMap(point: Point): void {
    Keyboard.dismiss();
    if (mode.is === 'aiming') dropPin(point);
    else setMode(BROWSING);
  }
  function choose({ id, lat }: Activity): void {
    setMode({ is: 'browsing', chosen: id });
    const middle = centreOf(view);
    if (lat < middle.lat) camera?.bringTo({ ...middle, lat }, ABOVE_CARD);
  }
  function pressMarker(marker: MapMarker): void {
    if (mode.is === 'aiming' || composer.open) dropPin({ lat: marker.lat, lng: marker.lng });
    else if ('activity' in marker) choose(marker.activity);
    else if (isOneSpot(marker.cluster.bbox)) setMode({ is: 'listing', spot: marker.cluster.bbox });
    else show(withMargin(marker.cluster.bbox));
  }
  function goTo(place: Point): void {
    if (listing) setMode({ is: 'listing' });
    show(areaAround(place, SPAN.town));
  }
  function showPublished({ id, lat, lng }: Activity): void {
    setFilter(EVERYTHING);
    setMode({ is: 'browsing', chosen: id });
    camera?.bringTo({ lat, lng }, ABOVE_CARD);
  }
  function listInstead(): void {
    setUnavailable(true);
    setArea(view);
    setMode({ is: 'listing' });
  }

  return (
    <TabPage
      wide
      folded={composer.open}
      title={t('common.tabs.activities')}
      subtitle={count === undefined ? t(pins.error ? 'map.notLoaded' : 'map.counting') : t('map.count', { count })}
    >
      {/* Android would re-parent a collapsed view's map as aria-hidden changes, and lose its markers. */}
      <View
        collapsable={false}
        aria-hidden={listing}
        className={`absolute inset-0 bg-mapLand ${listing ? 'web:invisible' : ''}`}
      >
        {start && (
          <MapSurface
            ref={setCamera}
            start={start}
            markers={markers}
            chosenKey={chosen?.id}
            draftPin={draftPin}
            coveredBelow={room + ROW}
            onAreaChange={setArea}
            onPress={pressMap}
            onLongPress={dropPin}
            onMarkerPress={pressMarker}
            onDraftMove={composer.movePin}
            onUnavailable={listInstead}
          />
        )}
      </View>
      {listing && <View className="absolute inset-0 bg-ground" />}
      {!composer.open && (
        <MapToolbar
          near={centreOf(view)}
          filter={filter}
          listing={listing}
          onPlace={goTo}
          onFilter={setFilter}
          onToggleList={() => setMode(listing ? BROWSING : { is: 'listing' })}
        >
          {unavailable && (
            <View className="px-3">
              <Banner kind="warning" message={t('map.unavailable')} />
            </View>
          )}
          {listing ? (
            <>
              {mode.spot && (
                <Words kind="heading" className="px-4">
                  {t('map.list.spot')}
                </Words>
              )}
              <AreaList area={mode.spot ?? view} filter={filter} room={room} onCreate={() => setMode(AIMING)} />
            </>
          ) : (
            <>
              {pins.error && (
                <View className="px-3">
                  <Banner message={pins.error.message} action={{ label: t('common.retry'), onPress: pins.refetch }} />
                </View>
              )}
              {(pins.isPlaceholderData || pins.isLoading) && <SlowWarning className="px-3" />}
              <MapControls onZoom={(levels) => camera?.zoomBy(levels)} onMyArea={showMyArea} />
              <View className="mx-3" style={{ marginBottom: room }}>
                <MapFooter
                  chosen={chosen}
                  aiming={mode.is === 'aiming'}
                  onAim={(aiming) => setMode(aiming ? AIMING : BROWSING)}
                />
              </View>
            </>
          )}
        </MapToolbar>
      )}
      <ComposerSheet onPublished={showPublished} />
    </TabPage>
  );
}
