import { listPageItems } from '@/api/cursorPaging';
import type { Prize } from '@/api/generated/endpoints';
import { useListPrizesInfiniteQuery } from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectDrawByDate, selectPrizeDeferredUntil } from '@/store/games/journalSlice';
import { getLatestPrizeDate } from '@/utils/streak';
import { useAppSelector } from './useAppStore';
import { useDailyCard } from './useDailyCard';

interface StreakPrizes {
  /** The streak prizes that are awarded or in the basket. */
  prizes: Prize[];
  /** True if the current streak has earned a prize with a draw that is not uploaded yet. */
  hasUnsyncedPrize: boolean;
  deferredUntil: string | null;
}

function isUnredeemedStreakPrize({ kind, status }: Prize): boolean {
  return kind === 'streak7' && (status === 'awarded' || status === 'inBasket');
}

export function useStreakPrizes(): StreakPrizes {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { currentData } = useListPrizesInfiniteQuery(undefined, { skip: !isSignedIn });
  const { streak } = useDailyCard();
  const prizeDraw = useAppSelector((state) => selectDrawByDate(state, getLatestPrizeDate(streak)));
  const deferredUntil = useAppSelector(selectPrizeDeferredUntil);

  return {
    prizes: currentData ? listPageItems(currentData).filter(isUnredeemedStreakPrize) : [],
    hasUnsyncedPrize: prizeDraw?.syncStatus === 'new',
    deferredUntil,
  };
}
