import type { ReactNode } from 'react';
import { EmptyJournalState } from '@/components/games/daily/EmptyJournalState';
import { JournalList } from '@/components/games/daily/JournalList';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDraws } from '@/store/games/journalSlice';

export default function JournalScreen(): ReactNode {
  const draws = useAppSelector(selectDraws);
  return (
    <Screen>
      <NavigationBar title="Journal" />
      {draws.length > 0 ? (
        <JournalList draws={draws} />
      ) : (
        <ScrollContent>
          <EmptyJournalState />
        </ScrollContent>
      )}
    </Screen>
  );
}
