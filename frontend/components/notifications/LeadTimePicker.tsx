import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, updateSettings } from '@/store/settingsSlice';
import { LeadTimeOption } from './LeadTimeOption';

const LEAD_MINUTES_OPTIONS = [5, 15, 30, 60, 120];
const LABEL = 'How long before it starts?';

export function LeadTimePicker(): ReactNode {
  const dispatch = useAppDispatch();
  const { liveReminderMinutes } = useAppSelector(selectSettings);

  return (
    <View className="gap-2 p-3.5">
      <Text variant="captionMedium" color="foregroundMuted">
        {LABEL}
      </Text>
      <View role="radiogroup" aria-label={LABEL} className="flex-row gap-1.5">
        {LEAD_MINUTES_OPTIONS.map((minutes) => (
          <LeadTimeOption
            key={minutes}
            minutes={minutes}
            isSelected={minutes === liveReminderMinutes}
            onPress={() => dispatch(updateSettings({ liveReminderMinutes: minutes }))}
          />
        ))}
      </View>
    </View>
  );
}
