import { NEARBY_RANGE_KM, Visibility } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingRow } from '@/components/shared/SettingRow';
import { useUnits } from '@/hooks/accounts/useUnits';

export const MODE_ICONS = { hidden: 'eye-off-outline', radius: 'radio-outline', all: 'earth-outline' } as const;

interface Props {
  value: Visibility;
  radiusKm: number;
  onChange(visibility: Visibility): void;
}

export function VisibilityModes({ value, radiusKm, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { length } = useUnits();
  return (
    <View role="radiogroup" aria-label={t('privacy.whoCanFindMe')} className="gap-3">
      {Visibility.options.map((mode) => (
        <SettingRow
          key={mode}
          role="radio"
          icon={MODE_ICONS[mode]}
          checked={mode === value}
          onPress={() => onChange(mode)}
          title={t(`privacy.modes.${mode}`)}
          detail={t(`privacy.modeDetails.${mode}`, { radius: length(radiusKm), range: length(NEARBY_RANGE_KM) })}
        />
      ))}
    </View>
  );
}
