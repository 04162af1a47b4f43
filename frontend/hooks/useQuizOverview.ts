import { useCallback } from 'react';
import type { PrizeDraw, QuizEntry, QuizList } from '@/api/generated/endpoints';
import {
  quizApi,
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

  const refreshOverview = useCallback(() => {
    dispatch(quizApi.util.invalidateTags(['Quiz']));
    return Promise.all([refetch(), dispatch(sendSubmissions())]);
  }, [dispatch, refetch]);
  const hasClosed = useWeekExpiry(quizList?.week, refreshOverview);

  return {
    quizList,
    hasClosed,
    entries: entriesQuery.currentData?.items ?? [],
    latestDraw: drawQuery.currentData?.prizeDraw ?? null,
    error,
    refreshOverview,
  };
}
