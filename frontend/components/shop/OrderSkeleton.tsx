import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function OrderSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-56 rounded-hero" />
      <SkeletonBlock className="h-32 rounded-card" />
    </Skeleton>
  );
}
