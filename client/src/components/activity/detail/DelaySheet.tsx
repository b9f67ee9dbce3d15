import type { ActivityDetail } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useIntent } from '@/hooks/intents/useIntent';
import { useNow } from '@/hooks/useNow';
import { delayedStart, DELAYS_MIN } from '@/utils/activity-start';
import { clockOf, placeTime, startOf, zoneText } from '@/utils/activity-time';
import { hourText } from '@/utils/time-format';

export function DelaySheet({ activity, onClose }: { activity: ActivityDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id, title, revision, startAt, timeZone } = activity;
  const delaying = useIntent('editActivity', { about: (input) => input.id === id, inPlace: true });
  const [chosen, setChosen] = useState<number>();

  function delay(minutes: number, instant: Date): void {
    setChosen(minutes);
    delaying.ask({ id, title, changes: { revision, startAt: instant.toISOString() } }, onClose);
  }

  return (
    <Sheet title={t('activity.delayQuestion')} onClose={onClose}>
      <Words tone="muted">{t(Date.parse(startAt) > now ? 'activity.delayWhy' : 'activity.delayLiveWhy')}</Words>
      {delaying.error && <Banner message={delaying.error.message} />}
      <View className="gap-2">
        {DELAYS_MIN.map((minutes) => {
          const instant = delayedStart(startAt, minutes, now);
          const there = placeTime(instant, timeZone) ?? { ...startOf(activity), instant };
          const time = `${hourText(clockOf(instant, there.offsetMin))} ${zoneText(there)}`;
          return (
            <Button
              key={minutes}
              large
              kind="soft"
              label={t('activity.delayBy', { minutes, time })}
              busy={delaying.busy && minutes === chosen}
              disabled={delaying.busy && minutes !== chosen}
              onPress={() => delay(minutes, instant)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
