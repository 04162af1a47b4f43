import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { ReminderActions } from './ReminderActions';

export function NoSessionHero(): ReactNode {
  return (
    <HeroCard className="gap-4">
      <View className="max-w-[85%] gap-1.5">
        <Text variant="overline" color="accent">
          Next live
        </Text>
        <Text role="heading" variant="heading" color="onHero">
          No live sale scheduled yet
        </Text>
        <Text color="onHeroMuted">
          We’re still choosing the pieces. With reminders on, you won’t miss it.
        </Text>
      </View>
      <ReminderActions />
    </HeroCard>
  );
}
