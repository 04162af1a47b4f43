import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/types/badge';

interface BadgeDescriptionProps {
  badge: Badge;
}

export function BadgeDescription({ badge }: BadgeDescriptionProps): ReactNode {
  return (
    <View className="gap-1 pt-1">
      <Text role="heading" variant="title" className="text-center">
        {badge.name}
      </Text>
      <Text color="foregroundMuted" className="text-center">
        {badge.criteria}
      </Text>
    </View>
  );
}
