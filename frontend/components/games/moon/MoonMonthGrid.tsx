import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listMonthWeeks } from '@/utils/moonCalendar';
import { MonthNavigation } from './MonthNavigation';
import { MoonDayCell } from './MoonDayCell';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MoonMonthGridProps {
  selectedDate: Date;
  today: Date;
  onSelectDate: (date: Date) => void;
}

/** The month of `selectedDate`, with the phase of each day. */
export function MoonMonthGrid({
  selectedDate,
  today,
  onSelectDate,
}: MoonMonthGridProps): ReactNode {
  return (
    // The minimum width keeps each day 44 points wide, using the screen's padding if it must.
    <Card className="w-full min-w-[314px] self-center px-0.5 pb-2 pt-1">
      <MonthNavigation selectedDate={selectedDate} today={today} onSelectDate={onSelectDate} />
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="label"
            color="foregroundMuted"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((date) => (
              <View key={date.getTime()} className="flex-1">
                {isSameMonth(date, selectedDate) && (
                  <MoonDayCell
                    date={date}
                    isToday={isSameDay(date, today)}
                    isSelected={isSameDay(date, selectedDate)}
                    onPress={() => onSelectDate(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
