import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/components/ui/tones';

/** Fits the longest word of any label at the default font scale. */
const MIN_WIDTH = 86;

interface RatingTileProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function RatingTile({ icon, label, tone, onPress }: RatingTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { className, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      accessibilityHint="Scrolls to the full advice"
      onPress={onPress}
      className={clsx(
        'grow items-center gap-1.5 rounded-card px-1.5 py-3 active:opacity-70',
        className,
      )}
      style={{ flexBasis: MIN_WIDTH * fontScale }}
    >
      <Icon icon={icon} color={color} />
      <Text variant="captionStrong" color={color} className="my-auto text-center">
        {label}
      </Text>
    </Pressable>
  );
}
