import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface HardnessStepperProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
}

export function HardnessStepper({
  label,
  value,
  minValue,
  maxValue,
  onChange,
}: HardnessStepperProps): ReactNode {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  }

  return (
    <View className="flex-1 gap-1">
      <Text variant="captionMedium">{label}</Text>
      <View className="flex-row items-center justify-between rounded-full border border-border">
        <IconButton
          icon={Minus}
          label={`${label}: decrease`}
          variant="plain"
          isDisabled={value <= minValue}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="bodyStrong" hasTabularFigures>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={`${label}: increase`}
          variant="plain"
          isDisabled={value >= maxValue}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}
