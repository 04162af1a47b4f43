import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
  onDismiss: () => void;
}

/** An inline calendar on iOS. On Android it opens the system dialog when it mounts. */
export function NativeDatePicker({ label, onChange, ...pickerProps }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
