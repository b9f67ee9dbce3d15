import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/shared/Field';
import { Segments } from '@/components/shared/Segments';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { durationText } from '@/utils/activity-time';

const USUAL_MINUTES = ['30', '60', '120', '180'];
const CUSTOM = 'custom';

interface Props {
  duration: string;
  error?: string;
  autoFocus?: boolean;
}

export function DurationFields({ duration, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const [custom, setCustom] = useState(!USUAL_MINUTES.includes(duration));
  const usual = USUAL_MINUTES.map((value) => ({ value, label: durationText(Number(value)) }));

  function choose(choice: string): void {
    setCustom(choice === CUSTOM);
    if (choice !== CUSTOM) composer.change({ duration: choice });
  }

  return (
    <View className="gap-2">
      <Words kind="strong">{t('activity.duration')}</Words>
      <Segments
        label={t('activity.duration')}
        options={[...usual, { value: CUSTOM, label: t('activity.custom') }]}
        value={custom ? CUSTOM : duration}
        onChange={choose}
      />
      {custom && (
        <Field
          {...field}
          label={t('activity.customMinutes')}
          inputMode="numeric"
          value={duration}
          onChangeText={(typed) => composer.change({ duration: typed })}
        />
      )}
    </View>
  );
}
