import { DAY, MAX_DAYS_AHEAD } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { FONTS } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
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
  const palette = usePalette();
  const now = useNow();
  const [day = '', time = ''] = clock.split('T');
  const theme = {
    calendarBackground: palette.surface,
    dayTextColor: palette.ink,
    monthTextColor: palette.ink,
    todayTextColor: palette.brand,
    textSectionTitleColor: palette.muted,
    textDisabledColor: palette.outline,
    selectedDayBackgroundColor: palette.common,
    selectedDayTextColor: palette.onAccent,
    textDayFontFamily: FONTS.body,
    textDayHeaderFontFamily: FONTS.body,
    textMonthFontFamily: FONTS.strong,
  };
  return (
    <>
      {withDay && (
        <View className="overflow-hidden rounded-2xl border border-line">
          {/* The calendar reads its theme only when it mounts. */}
          <Calendar
            key={palette.surface}
            testID="start-day"
            theme={theme}
            current={day}
            markedDates={{ [day]: { selected: true } }}
            hideExtraDays
            disableAllTouchEventsForDisabledDays
            minDate={clockAtPin(now, zone).slice(0, 10)}
            maxDate={clockAtPin(now + MAX_DAYS_AHEAD * DAY, zone).slice(0, 10)}
            renderArrow={(side) => (
              <View aria-label={t(side === 'left' ? 'activity.previousMonth' : 'activity.nextMonth')}>
                <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} tone="brand" />
              </View>
            )}
            onDayPress={({ dateString }) => onChange(`${dateString}T${time}`)}
          />
        </View>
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
