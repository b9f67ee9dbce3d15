import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { BackButton } from './BackButton';
import { Credits } from './Credits';
import { Pill } from './Pill';

interface Props {
  map: MapScreen;
  /** The list is beside the map, and needs no button. */
  wide: boolean;
}

function ListButton({ map: { mode, count, setMode } }: { map: MapScreen }): ReactElement {
  const { t } = useTranslation();
  if (mode.is === 'listing')
    return (
      <Pill
        icon="map-outline"
        text={t('map.mapButton')}
        label={t('map.showMap')}
        onPress={() => setMode({ is: 'browsing' })}
      />
    );
  const text = count === undefined ? t('map.listButton') : t('map.listWithCount', { count });
  return (
    <Pill
      icon="list"
      text={text}
      hint={count === undefined ? undefined : t('map.count', { count })}
      label={t('map.showList')}
      onPress={() => setMode({ is: 'listing' })}
    />
  );
}

/** List and Create, with the map's small print. */
export function MapFooter({ map, wide }: Props): ReactElement {
  const { t } = useTranslation();
  const { mode, createAt } = map;
  const browse = (): void => map.setMode({ is: 'browsing' });
  const notes = mode.is === 'listing' && !wide ? [] : [...(map.run ? [t('runs.rough')] : []), ...map.credits];
  const fitsBetween = notes.join().length <= t('map.credit').length && !createAt;
  const create = createAt && t(createAt === 'dot' ? 'map.createWhereIAm' : 'map.createHere');
  return (
    <View pointerEvents="box-none" className="gap-1 px-3">
      {(mode.is === 'aiming' || mode.is === 'listing') && <BackButton onPress={browse} />}
      {!fitsBetween && <Credits credits={notes} className="self-start" />}
      {mode.is === 'aiming' ? (
        <Banner kind="note" message={t('map.tapTheSpot')} action={{ label: t('common.cancel'), onPress: browse }} />
      ) : (
        <View pointerEvents="box-none" className="flex-row flex-wrap items-end gap-1">
          {!wide && <ListButton map={map} />}
          {fitsBetween && <Credits credits={notes} />}
          <Pill
            kind="main"
            icon="add"
            text={create ?? t('map.createButton')}
            label={create ?? t('map.create')}
            className="ml-auto"
            onPress={map.create}
          />
        </View>
      )}
    </View>
  );
}
