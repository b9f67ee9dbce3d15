import type { Place } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Banner } from '@/components/shared/Banner';
import { RoundButton } from '@/components/shared/RoundButton';
import { SlowWarning } from '@/components/shared/SlowWarning';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { PlaceSearch } from '@/hooks/map/usePlaceSearch';
import { placeKey } from '@/services/map/memory';
import { PlaceRow } from './PlaceRow';

const ICONS = {
  town: 'business-outline',
  postcode: 'mail-outline',
  region: 'map-outline',
  stop: 'semi',
  exit: 'mci:highway',
  point: 'location-outline',
} as const satisfies Record<Place['kind'], string>;

function NoPlaces({ search: { settled, error, message, tooWide, retry } }: { search: PlaceSearch }): ReactElement {
  const { t } = useTranslation();
  const why = message ?? t(tooWide ? 'map.search.tooWide' : 'map.search.notFound');
  return (
    <View className="gap-3 py-3">
      <Announce tone="muted">{settled ? why : t('map.search.searching')}</Announce>
      {!settled && <SlowWarning className="" />}
      {settled && error && <Banner message={error.message} action={{ label: t('common.retry'), onPress: retry }} />}
    </View>
  );
}

export function SearchResults({ search }: { search: PlaceSearch }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { places } = search;
  const blank = search.text.trim() === '';
  if (places.length === 0 && !blank) return <NoPlaces search={search} />;
  if (places.length === 0)
    return (
      <Words tone="muted" className="py-3">
        {t('map.search.examples')}
      </Words>
    );
  return (
    <View>
      {blank && (
        <View className="flex-row items-center justify-between">
          <Words kind="heading">{t('map.search.recent')}</Words>
          <RoundButton kind="plain" icon="trash-outline" label={t('map.search.forget')} onPress={search.forgetRecent} />
        </View>
      )}
      {places.map((place) => (
        <PlaceRow
          key={placeKey(place)}
          icon={ICONS[place.kind]}
          title={units.place(place.label)}
          detail={
            place.insteadOf ? t('map.search.insteadOf', { stop: place.insteadOf }) : t(`map.search.kinds.${place.kind}`)
          }
          onPress={() => search.pick(place)}
        />
      ))}
    </View>
  );
}
