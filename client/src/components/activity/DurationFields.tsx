import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Field } from '@/components/shared/Field';
import { useSession } from '@/context/session';
import { durationText } from '@/utils/activity-time';

const USUAL_MINUTES = ['30', '60', '120', '240'];

export function DurationFields({
  duration,
  error,
  onTyping,
}: {
  duration: string;
  error?: string;
  onTyping(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const [custom, setCustom] = useState(!USUAL_MINUTES.includes(duration));

  function choose(minutes: string): void {
    setCustom(false);
    composer.change({ duration: minutes });
  }

  return (
    <>
      <ChipGroup label={t('activity.duration')}>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            className="grow basis-[30%]"
            label={durationText(Number(minutes))}
            selected={!custom && duration === minutes}
            onPress={() => choose(minutes)}
          />
        ))}
        <Chip
          className="grow basis-[30%]"
          label={t('activity.custom')}
          selected={custom}
          onPress={() => setCustom(true)}
        />
      </ChipGroup>
      {custom && (
        <Field
          label={t('activity.customMinutes')}
          inputMode="numeric"
          value={duration}
          error={error}
          onFocus={onTyping}
          onChangeText={(typed) => composer.change({ duration: typed })}
        />
      )}
    </>
  );
}
