import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  /** Offers the year first, for a date that is usually decades ago. */
  startsWithYear: boolean;
  /** Tints the iOS calendar. */
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when the Android dialog closes without a date. */
  onDismiss: () => void;
}

/**
 * Opens the system dialog once, on mount. The library's own component opens it again, and resets
 * the user's selection, whenever the identity of a callback changes.
 */
function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  startsWithYear,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** An inline calendar, or wheels if `startsWithYear` is set. It reports every change. */
function IosDatePicker({
  label,
  startsWithYear,
  onChange,
  onDismiss,
  ...pickerProps
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      mode="date"
      display={startsWithYear ? 'spinner' : 'inline'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
