import type { PrizeDraw, QuizEntry, QuizList } from '@/api/generated/endpoints';
import {
  useGetLatestPrizeDrawQuery,
  useListQuizEntriesQuery,
  useListQuizzesQuery,
} from '@/api/quizApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { sendSubmissions } from '@/store/quiz/submissionThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useWeekExpiry } from './useWeekExpiry';

interface QuizOverview {
  quizList: QuizList | undefined;
  /** True for a cached `quizList` whose week is over. */
  hasClosed: boolean;
  /** Empty for a guest. */
  entries: QuizEntry[];
  latestDraw: PrizeDraw | null;
  error: unknown;
  refreshOverview: () => Promise<unknown>;
}

export function useQuizOverview(): QuizOverview {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { data: quizList, error, refetch } = useListQuizzesQuery();
  const entriesQuery = useListQuizEntriesQuery(undefined, { skip: !isSignedIn });
  const drawQuery = useGetLatestPrizeDrawQuery();
  const hasClosed = useWeekExpiry(quizList?.week, refetch);

  return {
    quizList,
    hasClosed,
    entries: entriesQuery.currentData?.items ?? [],
    latestDraw: drawQuery.currentData?.prizeDraw ?? null,
    error,
    refreshOverview: () =>
      Promise.all([
        refetch(),
        drawQuery.refetch(),
        isSignedIn && entriesQuery.refetch(),
        dispatch(sendSubmissions()),
      ]),
  };
}
