import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MOON_PHASES } from '@/constants/moon';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { getMoonDay } from '@/utils/moonCalendar';
import { MoonIcon } from './MoonIcon';

interface MoonDayCellProps {
  date: Date;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function MoonDayCell({ date, isToday, isSelected, onPress }: MoonDayCellProps): ReactNode {
  const { phase, phaseFraction } = getMoonDay(date);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${formatWeekdayDate(date)}: ${MOON_PHASES[phase].label}`}
      onPress={onPress}
      className={clsx(
        'items-center gap-0.5 rounded-control border-[1.5px] pb-1 pt-1.5 active:opacity-60',
        isSelected ? 'border-primary' : 'border-transparent',
        phase === 'full' ? 'bg-accent-surface' : 'bg-surface',
      )}
    >
      <MoonIcon phaseFraction={phaseFraction} size={28} />
      <View className={clsx('min-w-6 rounded-full px-1', isToday && 'bg-primary')}>
        <Text
          variant={isToday || phase === 'full' ? 'captionStrong' : 'caption'}
          color={isToday ? 'onPrimary' : 'foreground'}
          hasTabularFigures
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {date.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}
