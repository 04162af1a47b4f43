import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function ReplaySkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="aspect-[3/4] rounded-card" />
      <SkeletonBlock className="h-5 w-2/3 rounded-full" />
    </Skeleton>
  );
}
