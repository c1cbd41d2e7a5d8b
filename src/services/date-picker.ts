import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onSelectDate: (date: Date) => void;
}

/** Android has a system dialog. iOS has a calendar view, which the app puts in its own dialog. */
export type DatePicker =
  | { kind: 'dialog'; openDialog: (props: DatePickerProps) => void }
  | { kind: 'inline'; Calendar: ComponentType<DatePickerProps> };
