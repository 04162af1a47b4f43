import { parseISO } from 'date-fns/parseISO';
import type { Badge, BadgeDefinition } from '@/types/badge';
import type { GameActivity } from '@/types/gameActivity';
import { formatFullDate } from './dateFormatting';
import { formatLocalDate, parseLocalDate } from './localDate';

/** `earnedOn` is the day of the activity that met the target, which a sync may reveal later. */
export function measureBadge(definition: BadgeDefinition, activity: GameActivity): Badge {
  const progressTimes = definition.listProgressTimes(activity).sort();
  const earnedAt = progressTimes[definition.targetCount - 1];
  return {
    ...definition,
    progressCount: Math.min(progressTimes.length, definition.targetCount),
    earnedOn: earnedAt === undefined ? null : formatLocalDate(parseISO(earnedAt)),
  };
}

export function isBadgeEarned(badge: Badge): badge is Badge & { earnedOn: string } {
  return badge.earnedOn !== null;
}

/** From 0 to 1. */
export function getBadgeProgress({ progressCount, targetCount }: Badge): number {
  return progressCount / targetCount;
}

/** Orders earned badges newest first, followed by the others, nearest to their target first. */
export function sortBadgesByProgress(badges: Badge[]): Badge[] {
  return [...badges].sort(
    (first, second) =>
      (second.earnedOn ?? '').localeCompare(first.earnedOn ?? '') ||
      getBadgeProgress(second) - getBadgeProgress(first),
  );
}

/** "7 of 21 earned" */
export function formatEarnedCount(badges: Badge[]): string {
  return `${badges.filter(isBadgeEarned).length} of ${badges.length} earned`;
}

/** "Earned 22 January 2027", "3 of 10" or "Not yet" */
export function formatBadgeStatus({ earnedOn, progressCount, targetCount }: Badge): string {
  if (earnedOn !== null) return `Earned ${formatFullDate(parseLocalDate(earnedOn))}`;
  return targetCount === 1 ? 'Not yet' : `${progressCount} of ${targetCount}`;
}
