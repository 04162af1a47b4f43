import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { LeaderboardRule } from '@/api/generated/endpoints';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/counts';

const ACTIVITY_ICONS: Record<LeaderboardRule['activity'], LucideIcon> = {
  dailyDraw: Sparkles,
  prizeQuizAnswer: Trophy,
  practiceQuiz: Lightbulb,
};

interface PointRulesProps {
  rules: LeaderboardRule[];
}

export function PointRules({ rules }: PointRulesProps): ReactNode {
  return (
    <>
      <SectionHeader title="How to earn points" />
      <ListGroup>
        {rules.map(({ activity, description, pointsEach, earnedPoints }) => (
          <ListRow
            key={activity}
            icon={ACTIVITY_ICONS[activity]}
            title={description}
            subtitle={`You’ve earned ${formatCount(earnedPoints, 'point')}`}
            trailing={<Tag label={`+${pointsEach}`} />}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="foregroundMuted" className="text-center">
        These are not loyalty points and can’t be spent. They start again every Monday, and only you
        and your friends see them.
      </Text>
    </>
  );
}
