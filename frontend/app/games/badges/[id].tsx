import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeArtwork } from '@/components/games/badges/BadgeArtwork';
import { BadgeDescription } from '@/components/games/badges/BadgeDescription';
import { BadgeProgress } from '@/components/games/badges/BadgeProgress';
import { BadgeSection } from '@/components/games/badges/BadgeSection';
import { BadgeShareCard } from '@/components/games/badges/BadgeShareCard';
import { BadgeShowcase } from '@/components/games/badges/BadgeShowcase';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectBadges } from '@/store/games/badgeSlice';
import { isBadgeEarned } from '@/utils/badges';

export default function BadgeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const badges = useAppSelector(selectBadges);
  const badge = badges.find((candidate) => candidate.id === id);

  if (!badge) return <Redirect href="/games/badges" />;

  return (
    <Screen>
      <NavigationBar title="Badge" />
      <ScrollContent key={badge.id}>
        <View className="gap-3 pb-2">
          {isBadgeEarned(badge) ? (
            <BadgeShowcase badge={badge} />
          ) : (
            <BadgeArtwork badge={badge} className="h-56 w-56 self-center" />
          )}
          <BadgeDescription badge={badge} />
          <View className="items-center px-8">
            <BadgeProgress badge={badge} />
          </View>
        </View>
        <BadgeSection
          title="More like this"
          badges={badges.filter((other) => other !== badge && other.category === badge.category)}
        />
      </ScrollContent>
      {isBadgeEarned(badge) && (
        <ActionBar>
          <ShareCardButton>
            <BadgeShareCard badge={badge} />
          </ShareCardButton>
        </ActionBar>
      )}
    </Screen>
  );
}
