import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, updateSettings } from '@/store/settingsSlice';
import { formatLeadTime } from '@/utils/reminders';

const LEAD_MINUTES_OPTIONS = [5, 15, 30, 60, 120];
const LABEL = 'How long before it starts?';

export function LeadTimePicker(): ReactNode {
  const dispatch = useAppDispatch();
  const { liveReminderMinutes } = useAppSelector(selectSettings);

  return (
    <View className="gap-1 px-3.5 pb-2.5 pt-3">
      <Text variant="captionMedium" color="foregroundMuted">
        {LABEL}
      </Text>
      <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-x-2">
        {LEAD_MINUTES_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatLeadTime(minutes)}
            isSelected={minutes === liveReminderMinutes}
            onPress={() => dispatch(updateSettings({ liveReminderMinutes: minutes }))}
          />
        ))}
      </View>
    </View>
  );
}
