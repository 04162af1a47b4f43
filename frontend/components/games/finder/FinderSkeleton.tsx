import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

const ROW_COUNT = 3;

export function FinderSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-1.5 rounded-full" />
      <SkeletonBlock className="h-3 w-28 rounded-full" />
      <SkeletonBlock className="h-16 w-4/5 rounded-control" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          <SkeletonBlock className="aspect-square flex-1 rounded-card" />
          <SkeletonBlock className="aspect-square flex-1 rounded-card" />
        </View>
      ))}
    </Skeleton>
  );
}
