import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '@/api/generated/endpoints';
import { Text } from '@/components/ui/Text';
import { describeEndedSession } from '@/utils/liveSessions';

interface SessionSummaryProps {
  session: LiveSession;
}

/** The date and title of an ended session. */
export function SessionSummary({ session }: SessionSummaryProps): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="overline" color="accentForeground">
        {describeEndedSession(session)}
      </Text>
      <Text role="heading" variant="section">
        {session.title}
      </Text>
    </View>
  );
}
