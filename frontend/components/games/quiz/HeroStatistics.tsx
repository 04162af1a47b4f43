import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface HeroStatisticsProps {
  statistics: { label: string; value: string }[];
}

/** A row of figures on a HeroCard. */
export function HeroStatistics({ statistics }: HeroStatisticsProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="flex-1 items-center rounded-control bg-white/10 p-2"
        >
          <Text variant="section" color="onHero" hasTabularFigures className="text-center">
            {value}
          </Text>
          <Text variant="caption" color="onHeroMuted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
