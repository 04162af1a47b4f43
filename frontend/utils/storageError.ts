// The wording of SQLite, Android and iOS, in that order.
const STORAGE_FULL_PATTERN = /disk is full|no space left|enough space|out of space/i;

/** Returns the cause of a failed database or file write, in the user's words. */
export function describeStorageError(
  error: unknown,
  otherCause = 'Your phone’s storage didn’t respond. Please try again.',
): string {
  return STORAGE_FULL_PATTERN.test(String(error))
    ? 'Your phone’s storage is full. Free some space and try again.'
    : otherCause;
}
