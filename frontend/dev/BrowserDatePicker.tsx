import type { ReactNode } from 'react';
import type { DatePickerProps } from '@/services/NativeDatePicker';
import { formatLocalDate, parseLocalDate } from '@/utils/localDate';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={formatLocalDate(value)}
      min={formatLocalDate(minimumDate)}
      max={formatLocalDate(maximumDate)}
      required
      onChange={({ target }) => target.validity.valid && onChange(parseLocalDate(target.value))}
      style={{
        padding: 12,
        borderRadius: 10,
        fontSize: 17,
        colorScheme: 'light dark',
      }}
    />
  );
}
