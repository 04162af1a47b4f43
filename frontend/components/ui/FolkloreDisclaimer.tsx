import type { ReactNode } from 'react';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { Text } from './Text';

export function FolkloreDisclaimer(): ReactNode {
  return (
    <Text variant="caption" color="foregroundMuted" className="py-1 text-center">
      {FOLKLORE_DISCLAIMER}
    </Text>
  );
}
