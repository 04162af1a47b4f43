import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { selectSettings } from '@/store/settingsSlice';
import { formatLeadTime } from '@/utils/reminders';
import { JoinAlertsButton } from './JoinAlertsButton';
import { ReminderToggle } from './ReminderToggle';

/** The two ways to hear about a session, for use inside a HeroCard. */
export function ReminderActions(): ReactNode {
  const router = useRouter();
  const { liveReminders, liveReminderMinutes } = useAppSelector(selectSettings);
  const { isPermissionMissing } = useNotificationPermission();

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <ReminderToggle />
        <JoinAlertsButton />
      </View>
      {liveReminders && (
        <View className="-mb-3 mt-1.5 flex-row items-center gap-3">
          <Text variant="caption" color="onHeroMuted" aria-live="polite" className="flex-1">
            {isPermissionMissing
              ? 'Your phone is blocking reminders'
              : `${formatLeadTime(liveReminderMinutes)} before sales`}
          </Text>
          <TextButton
            label="Change"
            accessibilityLabel="Change reminder settings"
            color="accent"
            onPress={() => router.navigate('/notifications')}
          />
        </View>
      )}
    </View>
  );
}
