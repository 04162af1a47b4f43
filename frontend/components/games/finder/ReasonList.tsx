import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ReasonListProps {
  reasons: string[];
  isOnHero?: boolean;
}

export function ReasonList({ reasons, isOnHero }: ReasonListProps): ReactNode {
  return (
    <View className="gap-1">
      {reasons.map((reason) => (
        <View key={reason} className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={Check} size={14} color={isOnHero ? 'accent' : 'accentForeground'} />
          </View>
          <Text
            variant="caption"
            color={isOnHero ? 'onHeroMuted' : 'foregroundMuted'}
            className="shrink"
          >
            {reason}
          </Text>
        </View>
      ))}
    </View>
  );
}
