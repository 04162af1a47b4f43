import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { selectClockOffsetMs } from '@/store/live/serverClock';
import { useAppSelector } from './useAppStore';

/** Shorter than a second, so that timer drift never skips a digit. */
const SAMPLE_INTERVAL_MS = 250;

/**
 * Derives a value from the server's current time, and renders again only when that value changes.
 * Each sample reads the clock, so the value is right after the app resumes.
 */
export function useServerClock<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isFocused = useIsFocused();
  const subscribeToClock = useCallback(
    (onSample: () => void) => {
      const intervalId = isFocused ? setInterval(onSample, SAMPLE_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isFocused],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now() + clockOffsetMs));
}
