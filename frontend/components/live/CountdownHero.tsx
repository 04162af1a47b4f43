import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '@/api/generated/endpoints';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { Countdown } from './Countdown';
import { ReminderActions } from './ReminderActions';

interface CountdownHeroProps {
  session: LiveSession;
}

export function CountdownHero({ session }: CountdownHeroProps): ReactNode {
  const startTime = useRelativeTime(session.startsAt);
  return (
    <HeroCard className="gap-4">
      <View className="gap-1.5">
        <Text variant="overline" color="accent">
          Next live · {startTime}
        </Text>
        <Text role="heading" variant="heading" color="onHero" className="max-w-[85%]">
          {session.title}
        </Text>
      </View>
      <Countdown session={session} />
      <ReminderActions />
    </HeroCard>
  );
}
