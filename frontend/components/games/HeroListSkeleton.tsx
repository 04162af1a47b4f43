import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

/** The loading state of a screen that has a hero above a list of cards. */
export function HeroListSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-72 rounded-hero" />
      <SkeletonBlock className="mt-2 h-5 w-1/2 rounded-full" />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
