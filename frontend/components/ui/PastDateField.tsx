import { endOfDay } from 'date-fns/endOfDay';
import { setHours } from 'date-fns/setHours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatFullDate } from '@/utils/dateFormatting';
import { formatLocalDate, parseLocalDate } from '@/utils/localDate';
import { Button } from './Button';
import { FormField, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';

const EARLIEST_DATE = new Date(1900, 0, 1);

// A picker keeps the time of day of its initial value. At noon, the date is the same even if the
// system and the JavaScript engine disagree about a past year's UTC offset.
const PICKER_HOUR = 12;

interface PastDateFieldProps extends FormFieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Offers the year first, as suits a birth date. */
  startsWithYear?: boolean;
}

/** An optional date, today or earlier, chosen with the system's picker. */
export function PastDateField({
  value,
  onChange,
  startsWithYear = false,
  ...fieldProps
}: PastDateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const colors = useThemeColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickerDate, setPickerDate] = useState(() => new Date());
  const { label } = fieldProps;

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(setHours(value ? parseLocalDate(value) : new Date(), PICKER_HOUR));
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function confirmDate(date: Date): void {
    closePicker();
    onChange(formatLocalDate(date));
  }

  const pickerProps = {
    label,
    value: pickerDate,
    minimumDate: EARLIEST_DATE,
    maximumDate: endOfDay(new Date()),
    startsWithYear,
    accentColor: colors.accentForeground,
    onDismiss: closePicker,
  };

  return (
    <FormField {...fieldProps}>
      <PickerButton
        label={label}
        valueText={value ? formatFullDate(parseLocalDate(value)) : null}
        placeholder="Choose a date"
        leading={<Icon icon={CalendarDays} size={18} color="foregroundMuted" />}
        clearLabel="Clear date"
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      {Platform.OS === 'android' ? (
        isPickerOpen && <DatePicker {...pickerProps} onChange={confirmDate} />
      ) : (
        <Sheet
          title={label}
          isOpen={isPickerOpen}
          onClose={closePicker}
          headerAction={<TextButton label="Cancel" onPress={closePicker} />}
        >
          {/* The iOS calendar needs the full width of a 320-point screen. */}
          <View className="-mx-gutter items-center">
            <DatePicker {...pickerProps} onChange={setPickerDate} />
          </View>
          <Button label="Done" onPress={() => confirmDate(pickerDate)} />
        </Sheet>
      )}
    </FormField>
  );
}
