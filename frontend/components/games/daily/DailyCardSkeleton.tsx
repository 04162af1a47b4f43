import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { useDailyCardSize } from '@/hooks/useDailyCardSize';

export function DailyCardSkeleton(): ReactNode {
  const cardSize = useDailyCardSize();
  return (
    <Skeleton className="gap-9 pt-4">
      <View className="self-center" style={cardSize}>
        <SkeletonBlock className="grow rounded-card" />
      </View>
      <SkeletonBlock className="h-40 rounded-hero" />
    </Skeleton>
  );
}
