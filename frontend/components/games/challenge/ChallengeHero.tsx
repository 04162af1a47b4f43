import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '@/components/games/artwork/ProgressRing';
import { SparkleBurst } from '@/components/games/artwork/SparkleBurst';
import { StarField } from '@/components/games/artwork/StarField';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ChallengeProgress } from '@/hooks/useWeeklyChallenge';
import { formatGoalProgress, getGoalRingProps } from './challengeGoals';

interface ChallengeHeroProps {
  progress: ChallengeProgress;
}

export function ChallengeHero({ progress }: ChallengeHeroProps): ReactNode {
  // A goal is met on another screen, so the sparkles wait for the user's return.
  const isFocused = useIsFocused();
  const { challenge, isComplete, deadlineLabel } = progress;

  return (
    <HeroCard hasMotif={false} className="items-center gap-1">
      <View className="mb-3 items-center self-stretch">
        <StarField />
        <View className="h-44 w-44">
          <ProgressRing {...getGoalRingProps(progress)} />
        </View>
        {isComplete && isFocused && <SparkleBurst />}
      </View>
      <Text variant="overline" color="accent">
        {deadlineLabel}
      </Text>
      <Text role="heading" variant="title" color="onHero" className="text-center">
        {challenge.title}
      </Text>
      <Text color="onHeroMuted" className="text-center">
        {challenge.description}
      </Text>
      <View className="mt-2 flex-row items-center gap-1.5 rounded-full bg-white/10 px-4 py-1.5">
        {isComplete && <Icon icon={Check} size={18} color="accent" />}
        <Text variant="bodyStrong" color="accent" hasTabularFigures>
          {formatGoalProgress(progress)}
        </Text>
      </View>
    </HeroCard>
  );
}
