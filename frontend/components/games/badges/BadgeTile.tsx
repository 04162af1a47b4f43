import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/types/badge';
import { formatBadgeStatus } from '@/utils/badges';
import { parseLocalDate } from '@/utils/localDate';
import { BadgeArtwork } from './BadgeArtwork';

const MAX_FONT_SCALE = 1.3;

interface BadgeTileProps {
  badge: Badge;
}

export function BadgeTile({ badge }: BadgeTileProps): ReactNode {
  const router = useRouter();
  const status = formatBadgeStatus(badge);
  return (
    <Pressable
      role="link"
      aria-label={`${badge.name}. ${badge.criteria} ${status}`}
      onPress={() => router.navigate(`/games/badges/${badge.id}`)}
      className="w-1/3 items-center px-0.5 py-2 active:opacity-60"
    >
      <BadgeArtwork badge={badge} className="mb-1.5 aspect-square w-5/6" />
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        {badge.name}
      </Text>
      <Text
        variant="caption"
        color={badge.earnedOn ? 'accentForeground' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {badge.earnedOn ? format(parseLocalDate(badge.earnedOn), 'd MMM yyyy') : status}
      </Text>
    </Pressable>
  );
}
