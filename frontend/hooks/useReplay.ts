import { useEffect } from 'react';
import type { Replay } from '@/api/generated/endpoints';
import { useReplayList } from './useReplayList';

interface ReplayResult {
  /** Undefined while it may still load, and null if no page has it. */
  replay: Replay | null | undefined;
  error: unknown;
  retryLoading: () => unknown;
}

/** Finds a replay in the paged list, and loads further pages for a link to an old one. */
export function useReplay(id: string): ReplayResult {
  const { replays, error, hasNextPage, loadNextPage, refreshReplays } = useReplayList();
  const replay = replays?.find((candidate) => candidate.id === id);
  const isListComplete = replays !== undefined && !hasNextPage;

  useEffect(() => {
    if (!replay && !error) loadNextPage();
  });

  return {
    replay: replay ?? (isListComplete ? null : undefined),
    error,
    retryLoading: refreshReplays,
  };
}
