import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function ProfileSkeleton(): ReactNode {
  return (
    <View className="rounded-hero border border-border bg-surface p-5">
      <Skeleton className="gap-3">
        <View className="mb-1 flex-row items-center gap-3">
          <SkeletonBlock className="h-12 w-12 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/3 rounded-full" />
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </View>
        </View>
        <SkeletonBlock className="h-3 w-28 rounded-full" />
        <SkeletonBlock className="h-12 w-24 rounded-control" />
        <SkeletonBlock className="mt-1 h-3.5 rounded-full" />
      </Skeleton>
    </View>
  );
}
