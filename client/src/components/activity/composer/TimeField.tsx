import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { hourText, timeHabits } from '@/utils/time-format';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const clock = `2000-01-01T${value}`;
  // The picker works in UTC, where every clock time exists, whatever the phone's own zone.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`${clock}Z`),
    onChange({ type }: DateTimePickerEvent, picked?: Date): void {
      if (type === 'set' && picked) onChange(picked.toISOString().slice(11, 16));
    },
  } as const;
  if (Platform.OS === 'ios') return <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />;
  return (
    <Button
      kind="soft"
      icon="time-outline"
      label={hourText(clock)}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: timeHabits().clock24 })}
    />
  );
}
