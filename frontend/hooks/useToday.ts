import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '@/utils/localDate';

function subscribeToDateChanges(onChange: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    onChange();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
  }

  checkDate();
  // Timers are suspended in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChanges, () => formatLocalDate(new Date()));
}
