import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

interface ProductGridSkeletonProps {
  cardCount: number;
}

export function ProductGridSkeleton({ cardCount }: ProductGridSkeletonProps): ReactNode {
  return (
    <Skeleton className="flex-row flex-wrap gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="grow basis-2/5">
          <SkeletonBlock className="aspect-[6/5]" />
          <View className="gap-5 p-3">
            <SkeletonBlock className="h-4 w-4/5 rounded-full" />
            <SkeletonBlock className="h-[30px] w-16 rounded-lg" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
