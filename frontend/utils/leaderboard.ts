import { enUS } from 'date-fns/locale/en-US';
import type { LeaderboardEntry } from '@/api/generated/endpoints';
import { formatCount } from './counts';

/** "2nd". English ordinals are the same in every region, and date-fns already bundles enUS. */
export function formatRank(rank: number): string {
  return enUS.localize.ordinalNumber(rank);
}

/** "2nd", or "Joint 2nd" if another of `entries` has the same rank. */
export function formatSharedRank(entry: LeaderboardEntry, entries: LeaderboardEntry[]): string {
  const isTied = entries.filter(({ rank }) => rank === entry.rank).length > 1;
  return isTied ? `Joint ${formatRank(entry.rank)}` : formatRank(entry.rank);
}

/** `entries` are in rank order and include `ownEntry`. */
export function describeOwnRank(ownEntry: LeaderboardEntry, entries: LeaderboardEntry[]): string {
  if (ownEntry.points === 0) return 'Draw a card or play a quiz to get started';
  const entryAbove = entries.filter(({ points }) => points > ownEntry.points).at(-1);
  if (entryAbove) {
    const pointDifference = entryAbove.points - ownEntry.points;
    return `You’re ${formatCount(pointDifference, 'point')} behind ${entryAbove.displayName}`;
  }
  return entries[1]?.rank === 1 ? 'You share the lead' : 'You’re in the lead';
}
