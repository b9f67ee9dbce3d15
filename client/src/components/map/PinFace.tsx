import { isFull } from '@tds/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { CATEGORY_ICONS } from '@/constants/categories';
import type { MapMarker } from '@/utils/map-markers';

export function markerLabel(marker: MapMarker, t: TFunction): string {
  return 'cluster' in marker ? t('map.cluster', { count: marker.cluster.count }) : marker.activity.title;
}

/** "Live" and "Full" in words, since a colour alone does not reach everybody. */
export function markerStatus(marker: MapMarker, t: TFunction): string {
  if ('cluster' in marker) return '';
  return [marker.activity.state === 'live' && t('map.live'), isFull(marker.activity) && t('map.full')]
    .filter(Boolean)
    .join(' · ');
}

/** Centred on its point. Android crops a marker to its box, so the box leaves room for the status. */
export function PinFace({ marker, chosen }: { marker: MapMarker; chosen: boolean }): ReactElement {
  const { t } = useTranslation();
  if ('cluster' in marker) {
    return (
      <View className="h-12 min-w-12 items-center justify-center rounded-full border-[3px] border-surface bg-brand px-2">
        <Words kind="strong" tone="surface" allowFontScaling={false}>
          {marker.cluster.count}
        </Words>
      </View>
    );
  }
  const { activity } = marker;
  const status = markerStatus(marker, t);
  const full = isFull(activity);
  const surface = full ? 'bg-sunken' : activity.state === 'live' ? 'bg-live' : 'bg-action';
  return (
    <View className={`min-w-12 items-center justify-center ${status ? 'h-[72px]' : 'h-12'}`}>
      {status !== '' && <View className="h-[14px]" />}
      <View
        className={`h-11 w-11 items-center justify-center rounded-full border-[3px] ${surface} ${chosen ? 'border-ink' : full ? 'border-outline' : 'border-surface'}`}
      >
        <Icon name={CATEGORY_ICONS[activity.category]} tone={full ? 'muted' : 'onAccent'} size={20} />
      </View>
      {status !== '' && (
        <View className="-mt-1 rounded-full bg-ink px-1.5">
          <Words kind="label" tone="surface" numberOfLines={1} allowFontScaling={false}>
            {status}
          </Words>
        </View>
      )}
    </View>
  );
}

/** Stands on its point. */
export function DraftPinFace(): ReactElement {
  return (
    <View className="items-center">
      <View className="h-12 w-12 items-center justify-center rounded-full border-[3px] border-surface bg-brand">
        <Icon name="move" tone="surface" />
      </View>
      <View className="-mt-1 h-5 w-1 rounded-b-full bg-brand" />
    </View>
  );
}
