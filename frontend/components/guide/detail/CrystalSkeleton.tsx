import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function CrystalSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="mb-2 aspect-[4/3] rounded-hero" />
      <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      <SkeletonBlock className="h-7 w-1/2 rounded-full" />
      <SkeletonBlock className="h-3.5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
      <View className="mt-2 flex-row gap-2">
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
      </View>
      <SkeletonBlock className="h-52 rounded-card" />
    </Skeleton>
  );
}
