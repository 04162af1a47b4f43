import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function ProductSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="mb-2 aspect-[6/5] rounded-hero" />
      <SkeletonBlock className="h-7 w-2/3 rounded-full" />
      <SkeletonBlock className="h-6 w-1/4 rounded-full" />
      <SkeletonBlock className="h-3.5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
      <SkeletonBlock className="mt-2 h-[90px] rounded-card" />
    </Skeleton>
  );
}
