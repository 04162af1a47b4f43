const POINTS_PER_POUND = 5;

/** Points are earned on whole pounds of the order total, which excludes delivery. */
export function calculateEarnedPoints(totalMinor: number): number {
  return Math.floor(totalMinor / 100) * POINTS_PER_POUND;
}
