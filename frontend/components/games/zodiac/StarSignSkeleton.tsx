import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function StarSignSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="aspect-square rounded-hero" />
      <SkeletonBlock className="h-4 w-24 rounded-full" />
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonBlock className="mt-4 h-6 w-44 rounded-full" />
      <SkeletonBlock className="h-36 rounded-card" />
    </Skeleton>
  );
}
