import { DAY, MAX_DAYS_AHEAD } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayCalendar } from '@/components/shared/DayCalendar';
import { Words } from '@/components/shared/Words';
import { useNow } from '@/hooks/useNow';
import { clockAtPin } from '@/utils/activity-start';
import { TimeField } from './TimeField';

interface Props {
  clock: string;
  zone?: string;
  withDay: boolean;
  onChange(clock: string): void;
}

export function ClockPicker({ clock, zone, withDay, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [day = '', time = ''] = clock.split('T');
  return (
    <>
      {withDay && (
        <DayCalendar
          testID="start-day"
          current={day}
          markedDates={{ [day]: { selected: true } }}
          minDate={clockAtPin(now, zone).slice(0, 10)}
          maxDate={clockAtPin(now + MAX_DAYS_AHEAD * DAY, zone).slice(0, 10)}
          onDayPress={({ dateString }) => onChange(`${dateString}T${time}`)}
        />
      )}
      <View className="flex-row items-center justify-between gap-2">
        <Words kind="strong" className="shrink">
          {t('activity.time')}
        </Words>
        <TimeField label={t('activity.time')} value={time} onChange={(picked) => onChange(`${day}T${picked}`)} />
      </View>
    </>
  );
}
