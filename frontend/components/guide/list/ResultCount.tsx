import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/counts';

interface ResultCountProps {
  count: number;
  isApproximate: boolean;
}

export function ResultCount({ count, isApproximate }: ResultCountProps): ReactNode {
  if (count === 0) return null;
  return (
    <Text aria-live="polite" variant="captionMedium" color="foregroundMuted">
      {isApproximate
        ? `No exact match. ${formatCount(count, 'crystal comes', 'crystals come')} close.`
        : formatCount(count, 'crystal')}
    </Text>
  );
}
