import type { EarnedBadge } from '@/types/badge';
import type { Transaction } from './Database';

type EarnedBadgeRow = Omit<EarnedBadge, 'isSeen'> & { isSeen: number };

export async function readEarnedBadges(transaction: Transaction): Promise<EarnedBadge[]> {
  const rows = await transaction.getAllAsync<EarnedBadgeRow>(
    'SELECT id, earned_on AS earnedOn, is_seen AS isSeen FROM earned_badges',
    [],
  );
  return rows.map((row) => ({ ...row, isSeen: row.isSeen === 1 }));
}

/** Keeps the first `earnedOn` of a badge. */
export async function insertEarnedBadge(
  transaction: Transaction,
  badge: EarnedBadge,
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO earned_badges (id, earned_on, is_seen) VALUES (?, ?, ?)',
    [badge.id, badge.earnedOn, Number(badge.isSeen)],
  );
}

export async function markBadgeSeen(transaction: Transaction, badgeId: string): Promise<void> {
  await transaction.runAsync('UPDATE earned_badges SET is_seen = 1 WHERE id = ?', [badgeId]);
}
