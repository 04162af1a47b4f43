import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { BadgeRow } from '@/components/games/badges/BadgeRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCompletedChallenges } from '@/store/games/activitySlice';
import { selectBadges } from '@/store/games/badgeSlice';
import { listChallengeTimes } from '@/utils/badgeMetrics';
import { formatFullDate } from '@/utils/dateFormatting';

const MAX_HISTORY_ROW_COUNT = 8;

/** The badges that challenges earn, and the latest challenges completed. */
export function ChallengeRewards(): ReactNode {
  const badges = useAppSelector(selectBadges).filter(
    (badge) => badge.listProgressTimes === listChallengeTimes,
  );
  const completedChallenges = useAppSelector(selectCompletedChallenges);

  return (
    <>
      <SectionHeader title="Challenge badges" />
      {badges.map((badge) => (
        <BadgeRow key={badge.id} badge={badge} />
      ))}
      {completedChallenges.length > 0 && (
        <>
          <SectionHeader title="Recently completed" />
          <ListGroup>
            {completedChallenges
              .slice(0, MAX_HISTORY_ROW_COUNT)
              .map(({ weekKey, title, completedAt }) => (
                <ListRow
                  key={weekKey}
                  icon={Check}
                  title={title}
                  subtitle={formatFullDate(new Date(completedAt))}
                />
              ))}
          </ListGroup>
        </>
      )}
      <Text variant="caption" color="foregroundMuted" className="py-1 text-center">
        A new challenge starts every Monday, UK time. Challenges earn badges, not prizes or points.
      </Text>
    </>
  );
}
