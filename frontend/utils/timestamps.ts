/** Returns `now`, or 1 ms after `previousTimestamp` if the device's clock is not past it. */
export function getNextTimestamp(previousTimestamp: string | null | undefined, now: Date): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
