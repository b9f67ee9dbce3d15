import Slider from '@react-native-community/slider';
import { RADIUS_KM } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { usePalette } from '@/hooks/usePalette';

/** `onChange` comes when the thumb is let go. The buttons serve gloves, keyboards and single steps. */
export function RadiusSlider({ value, onChange }: { value: number; onChange(km: number): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [dragged, setDragged] = useState<number>();
  const { min, max } = RADIUS_KM;
  const km = dragged ?? value;
  function release(at: number): void {
    onChange(Math.round(at));
    setDragged(undefined);
  }
  return (
    <View className="gap-1 border-t border-line pt-3">
      <View className="flex-row justify-between">
        <Words kind="strong">{t('privacy.radius.label')}</Words>
        <Words kind="strong" tone="brand" aria-live="polite">
          {t('privacy.radius.km', { km })}
        </Words>
      </View>
      <View className="flex-row items-center gap-3">
        <RoundButton
          icon="remove"
          label={t('privacy.radius.less')}
          disabled={value <= min}
          onPress={() => release(value - 1)}
        />
        <Slider
          style={{ flex: 1, height: 48 }}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onSlidingStart={() => setDragged(value)}
          onValueChange={(at) => setDragged((held) => (held === undefined ? held : Math.round(at)))}
          onSlidingComplete={release}
          aria-label={t('privacy.radius.label')}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={km}
          aria-valuetext={t('privacy.radius.km', { km })}
          minimumTrackTintColor={palette.brand}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.brand}
        />
        <RoundButton
          icon="add"
          label={t('privacy.radius.more')}
          disabled={value >= max}
          onPress={() => release(value + 1)}
        />
      </View>
    </View>
  );
}
