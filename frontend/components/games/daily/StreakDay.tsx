import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { selectDrawByDate } from '@/store/games/journalSlice';
import { parseLocalDate } from '@/utils/localDate';
import { PRIZE_CYCLE_DAY_COUNT, type PrizeCycleDay } from '@/utils/streak';

const MAX_FONT_SCALE = 1.1;

interface StreakDayProps {
  day: PrizeCycleDay;
  isToday: boolean;
  /** From 1 to 7. */
  dayNumber: number;
}

/** One circle of the seven-day row. A drawn day shows its crystal. */
export function StreakDay({ day, isToday, dayNumber }: StreakDayProps): ReactNode {
  const draw = useAppSelector((state) => selectDrawByDate(state, day.date));
  const crystal = useCrystal(day.isDrawn && draw ? draw.crystalId : null);
  const isPrizeDay = dayNumber === PRIZE_CYCLE_DAY_COUNT;
  const textColor = isToday ? 'accent' : 'onHeroMuted';

  return (
    <View className="max-w-12 flex-1 items-center gap-1.5">
      <View
        className={clsx(
          'aspect-square w-full items-center justify-center rounded-full border',
          day.isDrawn || isToday ? 'border-accent' : 'border-white/20',
          !day.isDrawn && 'bg-black/20',
          !day.isDrawn && isToday && 'border-dashed',
        )}
      >
        {crystal && (
          <CrystalImage
            crystal={crystal}
            size="thumbnail"
            className="absolute inset-0.5 rounded-full"
          />
        )}
        {isPrizeDay && !day.isDrawn && <Icon icon={Gift} size={16} color="accent" />}
        {!isPrizeDay && !day.isDrawn && (
          <Text variant="captionMedium" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {dayNumber}
          </Text>
        )}
        {day.isDrawn && (
          <View className="absolute -bottom-1 -right-1 rounded-full bg-accent p-0.5">
            <Icon icon={isPrizeDay ? Gift : Check} size={11} color="onAccent" />
          </View>
        )}
      </View>
      <Text variant="label" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(parseLocalDate(day.date), 'EEE')}
      </Text>
    </View>
  );
}
