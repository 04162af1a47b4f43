import { clsx } from 'clsx';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatLeadTime } from '@/utils/reminders';

interface LeadTimeOptionProps {
  minutes: number;
  isSelected: boolean;
  onPress: () => void;
}

export function LeadTimeOption({ minutes, isSelected, onPress }: LeadTimeOptionProps): ReactNode {
  const isInHours = minutes >= minutesInHour;
  return (
    <Pressable
      role="radio"
      aria-label={formatLeadTime(minutes)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'flex-1 items-center rounded-control py-1.5 active:opacity-70',
        isSelected ? 'bg-primary' : 'bg-surface-muted',
      )}
    >
      <Text
        variant="row"
        color={isSelected ? 'onPrimary' : 'foreground'}
        maxFontSizeMultiplier={1.6}
      >
        {isInHours ? minutes / minutesInHour : minutes}
      </Text>
      <Text variant="label" color={isSelected ? 'onPrimary' : 'foregroundMuted'}>
        {isInHours ? 'hr' : 'min'}
      </Text>
    </Pressable>
  );
}
