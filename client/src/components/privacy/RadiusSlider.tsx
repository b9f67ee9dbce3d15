import Slider from '@react-native-community/slider';
import { RADIUS_KM } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { usePalette } from '@/hooks/usePalette';

/** `onChange` comes when the thumb is let go. The buttons serve gloves, keyboards and single steps. */
export function RadiusSlider({ km, onChange }: { km: number; onChange(km: number): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [dragged, setDragged] = useState<number>();
  // It moves in whole units of the driver's own.
  const { whole, toKm, length } = useUnits();
  const [value, min, max] = [whole(km), whole(RADIUS_KM.min), whole(RADIUS_KM.max)];
  const shown = length(toKm(dragged ?? value));
  function release(at: number): void {
    onChange(toKm(Math.round(at)));
    setDragged(undefined);
  }
  return (
    <View className="gap-1 border-t border-line pt-3">
      <View className="flex-row justify-between">
        <Words kind="strong">{t('privacy.radius.label')}</Words>
        <Announce kind="strong" tone="brand">
          {shown}
        </Announce>
      </View>
      <View className="flex-row items-center gap-3">
        <RoundButton
          repeatable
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
          aria-valuenow={dragged ?? value}
          aria-valuetext={shown}
          minimumTrackTintColor={palette.brand}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.brand}
        />
        <RoundButton
          repeatable
          icon="add"
          label={t('privacy.radius.more')}
          disabled={value >= max}
          onPress={() => release(value + 1)}
        />
      </View>
    </View>
  );
}
