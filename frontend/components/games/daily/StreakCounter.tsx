import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface StreakCounterProps {
  dayCount: number;
}

export function StreakCounter({ dayCount }: StreakCounterProps): ReactNode {
  if (dayCount === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${dayCount}-day streak`}
      className="min-h-9 flex-row items-center gap-1 rounded-full bg-accent-surface pl-2.5 pr-3.5"
    >
      <Icon icon={Flame} size={18} color="accentForeground" fill="accent" />
      <Text variant="bodyStrong" color="accentForeground" hasTabularFigures>
        {dayCount}
      </Text>
    </View>
  );
}
