import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';

export function BasketSkeleton(): ReactNode {
  return (
    <>
      <Card className="px-3 py-1">
        <ListSkeleton rowCount={3} />
      </Card>
      <Skeleton className="gap-3">
        <SkeletonBlock className="h-28 rounded-card" />
        <SkeletonBlock className="mt-1 h-4 rounded-full" />
        <SkeletonBlock className="h-6 rounded-full" />
      </Skeleton>
    </>
  );
}
