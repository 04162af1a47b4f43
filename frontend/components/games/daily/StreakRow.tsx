import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDailyCard } from '@/hooks/useDailyCard';
import { listPrizeCycleDays } from '@/utils/streak';
import { StreakDay } from './StreakDay';

/** The seven days that lead to the next prize, for a green background. */
export function StreakRow(): ReactNode {
  const { today, streak } = useDailyCard();
  const days = listPrizeCycleDays(streak, today);
  const drawnDayCount = days.filter(({ isDrawn }) => isDrawn).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`${drawnDayCount} of ${days.length} days towards a free gift`}
      className="flex-row justify-between gap-1.5"
    >
      {days.map((day, index) => (
        <StreakDay key={day.date} day={day} isToday={day.date === today} dayNumber={index + 1} />
      ))}
    </View>
  );
}
