import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/components/ui/tones';

/** Fits the longest value at the default font scale. */
const MIN_WIDTH = 86;

interface RatingTileProps {
  icon: LucideIcon;
  label: string;
  value: string;
  tone: Tone;
  onPress: () => void;
}

export function RatingTile({ icon, label, value, tone, onPress }: RatingTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { className, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      accessibilityHint="Shows the full advice"
      onPress={onPress}
      className={clsx('grow items-center rounded-card px-1 py-2.5 active:opacity-70', className)}
      style={{ flexBasis: MIN_WIDTH * fontScale }}
    >
      <Icon icon={icon} color={color} />
      <Text variant="overline" color={color} className="mt-1.5">
        {label}
      </Text>
      <Text variant="captionStrong" className="text-center">
        {value}
      </Text>
    </Pressable>
  );
}
