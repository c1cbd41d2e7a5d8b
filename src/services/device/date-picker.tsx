import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/shared/theme';
import type { DatePicker, DatePickerProps } from '../date-picker';

function InlineCalendar({ onSelectDate, ...dateProps }: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      {...dateProps}
      mode="date"
      display="inline"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onSelectDate(date)}
    />
  );
}

function openDialog({ onSelectDate, ...dateProps }: DatePickerProps): void {
  // onChange also fires on cancel, and onValueChange does not.
  DateTimePickerAndroid.open({
    ...dateProps,
    mode: 'date',
    onValueChange: (_event, date) => onSelectDate(date),
  });
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog }
    : { kind: 'inline', Calendar: InlineCalendar };
