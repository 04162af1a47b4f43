import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatCount } from '@/utils/counts';

interface NoMatchesStateProps {
  /** How many crystals would be listed without the filters. */
  unfilteredCount: number;
  onClear: () => void;
}

export function NoMatchesState({ unfilteredCount, onClear }: NoMatchesStateProps): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No crystals match"
      message={
        unfilteredCount > 0
          ? `Your filters hide ${formatCount(unfilteredCount, 'crystal')}.`
          : 'Try another name, or just its first few letters.'
      }
    >
      <Button label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
