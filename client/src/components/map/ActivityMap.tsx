import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ComposerSheet } from '@/components/activity/ComposerSheet';
import { Banner } from '@/components/shared/Banner';
import { useMapScreen } from '@/hooks/map/useMapScreen';
import { useNow } from '@/hooks/useNow';
import { CardStrip } from './CardStrip';
import { DraftControls } from './DraftControls';
import { ListHeader } from './ListHeader';
import { MapControls } from './MapControls';
import { MapFooter } from './MapFooter';
import { MapList } from './MapList';
import { MapSurface } from './MapSurface';
import { MapToolbar } from './MapToolbar';
import { markersOf, overlaysOf } from './markers';
import { NoCards } from './NoCards';
import { PANEL_WIDTH, ROW, useMapLayout } from './useMapLayout';

export function ActivityMap(): ReactElement {
  const { t } = useTranslation();
  const { wide, room, safeTop, floor, ...measure } = useMapLayout();
  const map = useMapScreen(room);
  const [now, focused] = [useNow(), useIsFocused()];
  const [unavailable, setUnavailable] = useState(false);
  const { camera, draft } = map;
  const listing = map.mode.is === 'listing' && !wide && !draft;
  const covered = listing || (map.searching && !draft);
  const composer = <ComposerSheet panel={wide} onHeight={measure.onSheet} onPublished={map.showPublished} />;

  function listInstead(): void {
    setUnavailable(true);
    map.setMode({ is: 'listing' });
  }

  return (
    <View className="flex-1 flex-row">
      {focused && !listing && !wide && <StatusBar style="auto" />}
      {wide && (
        <View className="border-r border-line bg-ground" style={{ width: PANEL_WIDTH }}>
          {!draft && <ListHeader map={map} />}
          {!draft && <MapList beside map={map} room={floor} />}
          {composer}
        </View>
      )}
      <View testID="map-area" className="flex-1 overflow-hidden bg-ground" onLayout={measure.onMap}>
        {/* Android would re-parent a collapsed view's map as aria-hidden changes, and lose its markers. */}
        <View
          collapsable={false}
          aria-hidden={covered}
          className={`absolute inset-0 bg-mapLand ${covered ? 'web:invisible' : ''}`}
        >
          {camera.view && (
            <MapSurface
              label={t('map.label')}
              view={camera.view}
              frame={room}
              markers={markersOf(map, now, t)}
              overlays={overlaysOf(map, t)}
              corridor={map.run?.path}
              streets={map.streets}
              onView={camera.setView}
              onPress={map.pressMap}
              onLongPress={map.dropPin}
              onUnavailable={listInstead}
            />
          )}
        </View>
        {covered && <View className="absolute inset-0 bg-ground" />}
        {listing && <ListHeader map={map} />}
        <View pointerEvents="box-none" className="flex-1" style={{ marginTop: listing ? 0 : safeTop }}>
          {draft ? (
            <DraftControls map={map} pin={draft.pin} />
          ) : (
            <MapToolbar map={map} room={floor}>
              {unavailable && (
                <View className="max-w-phone px-3 pt-2">
                  <Banner kind="warning" message={t('map.unavailable')} />
                </View>
              )}
              {listing ? <MapList map={map} room={floor + ROW + 16} /> : <MapControls map={map} />}
              <View pointerEvents="box-none" className="absolute inset-x-0" style={{ bottom: floor }}>
                <View
                  pointerEvents="box-none"
                  key={String(listing)}
                  onLayout={listing ? undefined : measure.onFooter}
                  className={listing || wide ? 'pb-2.5' : ''}
                >
                  <MapFooter map={map} wide={wide} />
                  {!listing && !wide && (map.entries.length > 0 ? <CardStrip map={map} /> : <NoCards map={map} />)}
                </View>
              </View>
            </MapToolbar>
          )}
        </View>
        {!wide && composer}
      </View>
    </View>
  );
}
