import { useRouter } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '@/components/games/artwork/ProgressRing';
import { formatGoalProgress, getGoalRingProps } from '@/components/games/challenge/challengeGoals';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWeeklyChallenge } from '@/hooks/useWeeklyChallenge';

export function ChallengeTile(): ReactNode {
  const router = useRouter();
  const { progress } = useWeeklyChallenge();

  return (
    <Card
      onPress={() => router.navigate('/games/challenge')}
      className="flex-row items-center gap-3 p-3"
    >
      <View className="h-[72px] w-[72px]">
        {progress ? (
          <ProgressRing {...getGoalRingProps(progress)} color="accentForeground" />
        ) : (
          <View className="flex-1 items-center justify-center rounded-full bg-accent-surface">
            <Icon icon={Target} size={30} color="accentForeground" />
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="accentForeground">
          Weekly challenge
        </Text>
        <Text variant="row">{progress?.challenge.title ?? 'A goal for the week'}</Text>
        <Text variant="caption" color="foregroundMuted">
          {progress
            ? `${formatGoalProgress(progress)} · ${progress.deadlineLabel}`
            : 'New every Monday'}
        </Text>
      </View>
    </Card>
  );
}
