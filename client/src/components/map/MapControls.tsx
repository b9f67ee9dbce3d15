import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';

/** Stacked on the right. Where a card leaves too little height, they wrap into a second column. */
export function MapControls({ onZoom, onMyArea }: { onZoom(levels: number): void; onMyArea(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="flex-1 flex-wrap-reverse content-start gap-2 px-3">
      <RoundButton repeatable kind="floating" icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <RoundButton repeatable kind="floating" icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      <RoundButton repeatable kind="floating" icon="locate" label={t('map.myArea')} onPress={onMyArea} />
    </View>
  );
}
