import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function GuideSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <SkeletonBlock className="h-12 flex-1 rounded-control" />
        <SkeletonBlock className="h-11 w-11 rounded-full" />
      </View>
      <ListSkeleton rowCount={9} />
    </View>
  );
}
