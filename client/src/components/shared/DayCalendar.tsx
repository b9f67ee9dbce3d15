import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

export function DayCalendar(props: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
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
    <View className="overflow-hidden rounded-2xl border border-line">
      {/* The calendar reads its theme only when it mounts. */}
      <Calendar
        key={palette.surface}
        theme={theme}
        renderArrow={(side) => (
          <View aria-label={t(side === 'left' ? 'common.previousMonth' : 'common.nextMonth')}>
            <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} tone="brand" size={28} />
          </View>
        )}
        {...props}
      />
    </View>
  );
}
