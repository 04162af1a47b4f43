import type { ReactNode } from 'react';
import { BadgeCelebration } from '@/components/games/badges/BadgeCelebration';
import { BadgeSection } from '@/components/games/badges/BadgeSection';
import { BadgeSummary } from '@/components/games/badges/BadgeSummary';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { BADGE_CATEGORY_LABELS } from '@/constants/badges';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectBadges } from '@/store/games/badgeSlice';

export default function BadgesScreen(): ReactNode {
  const badges = useAppSelector(selectBadges);
  return (
    <Screen>
      <NavigationBar title="Badges" />
      <ScrollContent>
        <BadgeSummary badges={badges} />
        {Object.entries(BADGE_CATEGORY_LABELS).map(([category, title]) => (
          <BadgeSection
            key={category}
            title={title}
            badges={badges.filter((badge) => badge.category === category)}
          />
        ))}
        <Text variant="caption" color="foregroundMuted" className="py-1 text-center">
          Badges are kept on this phone, signed in or not.
        </Text>
      </ScrollContent>
      <BadgeCelebration />
    </Screen>
  );
}
