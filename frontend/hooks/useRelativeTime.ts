import { formatRelativeTime } from '@/utils/liveSessions';
import { useServerClock } from './useServerClock';

/** Formats `timestamp` relative to the server's clock, and renders again when the text changes. */
export function useRelativeTime(timestamp: string): string {
  return useServerClock((nowMs) => formatRelativeTime(new Date(timestamp), new Date(nowMs)));
}
