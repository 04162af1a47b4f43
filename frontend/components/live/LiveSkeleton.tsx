import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function LiveSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-5">
      <SkeletonBlock className="h-[268px] rounded-hero" />
      <SkeletonBlock className="h-5 w-1/2 rounded-full" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-56 flex-1 rounded-card" />
        <SkeletonBlock className="h-56 flex-1 rounded-card" />
      </View>
    </Skeleton>
  );
}
