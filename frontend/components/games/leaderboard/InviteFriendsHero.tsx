import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StarField } from '@/components/games/artwork/StarField';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { LeaderboardPin } from './LeaderboardPin';

/** Replaces the podium for a customer with no friends. */
export function InviteFriendsHero(): ReactNode {
  const router = useRouter();
  return (
    <HeroCard hasMotif={false} className="gap-2">
      <View className="h-28">
        <StarField />
        <View className="flex-1">
          <LeaderboardPin />
        </View>
      </View>
      <Text role="heading" variant="heading" color="onHero" className="text-center">
        Better with friends
      </Text>
      <Text color="onHeroMuted" className="mb-2 text-center">
        Swap invite codes and see who’s on top by Sunday.
      </Text>
      <Button
        label="Invite a friend"
        variant="accent"
        onPress={() => router.navigate('/friends')}
      />
    </HeroCard>
  );
}
