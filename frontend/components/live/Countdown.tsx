import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '@/api/generated/endpoints';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/useServerClock';
import { describeCountdown, getSecondsUntilStart, splitCountdown } from '@/utils/liveSessions';
import { CountdownTile } from './CountdownTile';

const SEPARATOR = (
  <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1} className="pb-5">
    :
  </Text>
);

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface CountdownProps {
  session: LiveSession;
}

/** Shows days:hh:mm:ss. It is the only component that renders every second. */
export function Countdown({ session }: CountdownProps): ReactNode {
  const parts = splitCountdown(useServerClock((nowMs) => getSecondsUntilStart(session, nowMs)));
  return (
    <View
      accessible
      role="timer"
      aria-label={describeCountdown(parts)}
      className="flex-row items-center gap-1"
    >
      <CountdownTile digits={String(parts.days)} unit={parts.days === 1 ? 'day' : 'days'} />
      {SEPARATOR}
      <CountdownTile digits={padDigits(parts.hours)} unit="hours" />
      {SEPARATOR}
      <CountdownTile digits={padDigits(parts.minutes)} unit="mins" />
      {SEPARATOR}
      <CountdownTile digits={padDigits(parts.seconds)} unit="secs" />
    </View>
  );
}
