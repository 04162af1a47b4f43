import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Customer } from '@/api/generated/endpoints';
import { PointsBalance } from '@/components/account/points/PointsBalance';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getNameInitial } from '@/utils/displayName';

interface ProfileBannerProps {
  customer: Customer;
}

export function ProfileBanner({ customer }: ProfileBannerProps): ReactNode {
  const router = useRouter();
  const { displayName, email, pointsBalance } = customer;
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-accent">
          <Text variant="section" color="onAccent">
            {getNameInitial(displayName)}
          </Text>
        </View>
        <View accessible className="flex-1">
          <Text variant="section" color="onHero" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="onHeroMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
      </View>
      <Pressable
        role="button"
        accessibilityHint="Shows your points history"
        onPress={() => router.navigate('/points')}
        className="gap-2 active:opacity-70"
      >
        <PointsBalance pointsBalance={pointsBalance} />
        <View className="-mb-1 flex-row items-center justify-between border-t border-white/15 pt-3">
          <Text variant="captionStrong" color="accent">
            Points history
          </Text>
          <Icon icon={ChevronRight} size={18} color="accent" />
        </View>
      </Pressable>
    </HeroCard>
  );
}
