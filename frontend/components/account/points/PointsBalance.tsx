import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/utils/counts';
import { describePointsValue } from '@/utils/points';

interface PointsBalanceProps {
  pointsBalance: number;
}

/** For use inside a HeroCard. */
export function PointsBalance({ pointsBalance }: PointsBalanceProps): ReactNode {
  return (
    <View className="shrink">
      <Text variant="overline" color="accent">
        Loyalty points
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="figure" color="onHero">
          {formatInteger(pointsBalance)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {describePointsValue(pointsBalance)}
        </Text>
      </View>
    </View>
  );
}
