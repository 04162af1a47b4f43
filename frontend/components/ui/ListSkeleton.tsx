import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface ListSkeletonProps {
  rowCount?: number;
}

/** The loading state of a list whose rows have a thumbnail and two lines of text. */
export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2">
          <SkeletonBlock className="h-14 w-14 rounded-xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3 w-3/4 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
