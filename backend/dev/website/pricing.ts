const POINTS_PER_POUND = 5;
const DELIVERY_FEE_MINOR = 395;
const FREE_DELIVERY_THRESHOLD_MINOR = 5000;

export const DELIVERY_NOTE = 'Plus £3.95 UK delivery, free on orders of £50 or more.';

export function calculateDeliveryFee(subtotalMinor: number): number {
  return subtotalMinor >= FREE_DELIVERY_THRESHOLD_MINOR ? 0 : DELIVERY_FEE_MINOR;
}

/** Points are earned on whole pounds of the order total, which excludes delivery. */
export function calculateEarnedPoints(totalMinor: number): number {
  return Math.floor(totalMinor / 100) * POINTS_PER_POUND;
}
