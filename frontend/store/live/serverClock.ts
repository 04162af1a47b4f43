import { extendedLiveApi } from '@/api/liveApi';
import type { RootState } from '@/store/types';

const selectNextSession = extendedLiveApi.endpoints.getNextLiveSession.select();

/** How far the server's clock is ahead of the device's, or 0 if that is unknown. */
export function selectClockOffsetMs(state: RootState): number {
  return selectNextSession(state).data?.clockOffsetMs ?? 0;
}
