import type { ReactNode } from 'react';
import { listPageItems } from '@/api/cursorPaging';
import type { BasketLine } from '@/api/generated/endpoints';
import { useListPrizesInfiniteQuery } from '@/api/shopApi';
import { AwardedPrizeCard } from './AwardedPrizeCard';

interface AwardedPrizeListProps {
  basketLines: BasketLine[];
}

/** Offers each prize that is not in the basket yet. */
export function AwardedPrizeList({ basketLines }: AwardedPrizeListProps): ReactNode {
  const { currentData } = useListPrizesInfiniteQuery();
  if (!currentData) return null;

  // The basket is updated before the status of a prize is.
  const addedPrizeIds = basketLines.map((line) => line.prizeId);
  return listPageItems(currentData)
    .filter((prize) => prize.status === 'awarded' && !addedPrizeIds.includes(prize.id))
    .map((prize) => <AwardedPrizeCard key={prize.id} prize={prize} />);
}
