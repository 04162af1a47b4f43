import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking for as long as it is mounted. */
export function WakeLock(): null {
  // Without the option, releasing the lock rejects once Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
