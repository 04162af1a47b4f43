import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/types/badge';
import { BadgeArtwork } from './BadgeArtwork';
import { BadgeProgress } from './BadgeProgress';

interface BadgeRowProps {
  badge: Badge;
}

export function BadgeRow({ badge }: BadgeRowProps): ReactNode {
  const router = useRouter();
  return (
    <Card
      onPress={() => router.navigate(`/games/badges/${badge.id}`)}
      className="flex-row items-center gap-3 p-3.5"
    >
      <BadgeArtwork badge={badge} className="h-16 w-16" />
      <View className="flex-1 items-start">
        <Text variant="row">{badge.name}</Text>
        <Text variant="caption" color="foregroundMuted" className="mb-1.5">
          {badge.criteria}
        </Text>
        <BadgeProgress badge={badge} />
      </View>
    </Card>
  );
}
