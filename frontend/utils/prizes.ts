import type { Prize, PrizeKind, PrizeStatus } from '@/api/generated/endpoints';
import { formatFullDate } from './dateFormatting';

export const PRIZE_KIND_LABELS: Record<PrizeKind, string> = {
  quiz: 'Weekly quiz prize',
  streak7: '7-day streak gift',
};

/** A cached prize can pass its deadline before the server reports it as expired. */
export function getPrizeStatus(
  { status, expiresAt }: Prize,
  nowMs: number,
): PrizeStatus | 'unassigned' {
  if (status !== 'awarded') return status;
  if (expiresAt === null) return 'unassigned';
  return Date.parse(expiresAt) <= nowMs ? 'expired' : 'awarded';
}

export function countAddablePrizes(prizes: Prize[], nowMs: number): number {
  return prizes.filter((prize) => getPrizeStatus(prize, nowMs) === 'awarded').length;
}

/** Gives the date that matters in the prize's status. */
export function describePrizeDate(prize: Prize, nowMs: number): string {
  const { status, awardedAt, expiresAt, shippedAt } = prize;
  if (shippedAt !== null) return `Posted to you on ${formatFullDate(new Date(shippedAt))}`;
  if (status === 'redeemed' || expiresAt === null)
    return `Won on ${formatFullDate(new Date(awardedAt))}`;
  const prefix = getPrizeStatus(prize, nowMs) === 'expired' ? 'Expired on' : 'Use by';
  return `${prefix} ${formatFullDate(new Date(expiresAt))}`;
}
