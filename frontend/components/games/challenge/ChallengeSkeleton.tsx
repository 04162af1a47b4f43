import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function ChallengeSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-[360px] rounded-hero" />
      <SkeletonBlock className="mt-2 h-6 w-44 rounded-md" />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
