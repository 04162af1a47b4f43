import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeArtwork } from '@/components/games/badges/BadgeArtwork';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectBadges } from '@/store/games/badgeSlice';
import { formatEarnedCount, sortBadgesByProgress } from '@/utils/badges';

const PREVIEW_BADGE_COUNT = 5;

export function BadgesTile(): ReactNode {
  const router = useRouter();
  const badges = useAppSelector(selectBadges);
  const status = formatEarnedCount(badges);

  return (
    <Card
      aria-label={`Badges. ${status}`}
      onPress={() => router.navigate('/games/badges')}
      className="gap-3 p-3"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="row">Badges</Text>
          <Text variant="caption" color="foregroundMuted">
            {status}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
      </View>
      <View className="flex-row gap-1.5">
        {sortBadgesByProgress(badges)
          .slice(0, PREVIEW_BADGE_COUNT)
          .map((badge) => (
            <BadgeArtwork key={badge.id} badge={badge} className="aspect-square flex-1" />
          ))}
      </View>
    </Card>
  );
}
