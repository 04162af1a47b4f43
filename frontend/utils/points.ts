import { formatInteger } from './counts';
import { formatMoney } from './money';

/** One point is worth 1 minor unit. A website adjustment can make `pointsBalance` negative. */
export function describePointsValue(pointsBalance: number): string {
  if (pointsBalance > 0) return `worth ${formatMoney(pointsBalance)} in your basket`;
  return pointsBalance === 0 ? 'Earn points when you order' : 'Nothing to spend for now';
}

/** "+1,200" or "−350" */
export function formatPointsDelta(pointsDelta: number): string {
  return `${pointsDelta < 0 ? '−' : '+'}${formatInteger(Math.abs(pointsDelta))}`;
}
