import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';

export function MapControls({ onZoom, onMyArea }: { onZoom(levels: number): void; onMyArea(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 self-end px-3">
      <RoundButton kind="floating" icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <RoundButton kind="floating" icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      <RoundButton kind="floating" icon="locate" label={t('map.myArea')} onPress={onMyArea} />
    </View>
  );
}
