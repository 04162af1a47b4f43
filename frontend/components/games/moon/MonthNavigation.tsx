import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface MonthNavigationProps {
  selectedDate: Date;
  today: Date;
  onSelectDate: (date: Date) => void;
}

/** The month's name and its buttons. Changing the month selects the same day in the new one. */
export function MonthNavigation({
  selectedDate,
  today,
  onSelectDate,
}: MonthNavigationProps): ReactNode {
  return (
    <View className="flex-row items-center pl-3">
      <Text role="heading" variant="row" maxFontSizeMultiplier={1.4} className="flex-1">
        {format(selectedDate, 'MMMM yyyy')}
      </Text>
      {!isSameDay(selectedDate, today) && (
        <TextButton label="Today" onPress={() => onSelectDate(today)} className="px-2" />
      )}
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        variant="plain"
        onPress={() => onSelectDate(addMonths(selectedDate, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        variant="plain"
        onPress={() => onSelectDate(addMonths(selectedDate, 1))}
      />
    </View>
  );
}
