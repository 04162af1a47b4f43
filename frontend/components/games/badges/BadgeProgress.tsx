import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/types/badge';
import { formatBadgeStatus, getBadgeProgress, isBadgeEarned } from '@/utils/badges';

interface BadgeProgressProps {
  badge: Badge;
}

/** The earned date of `badge`, or a progress bar until it is earned. */
export function BadgeProgress({ badge }: BadgeProgressProps): ReactNode {
  if (isBadgeEarned(badge))
    return <Tag tone="success" icon={Check} label={formatBadgeStatus(badge)} />;
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <View className="flex-1">
        <ProgressBar
          label={`Progress to ${badge.name}`}
          progress={getBadgeProgress(badge)}
          color="accentForeground"
        />
      </View>
      <Text variant="captionMedium" color="foregroundMuted" hasTabularFigures>
        {formatBadgeStatus(badge)}
      </Text>
    </View>
  );
}
