import { useRouter } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDraws } from '@/store/games/journalSlice';
import { formatJournalStatus } from '@/utils/gameStatus';

/** Renders nothing before the first draw. */
export function JournalLink(): ReactNode {
  const router = useRouter();
  const drawCount = useAppSelector((state) => selectDraws(state).length);
  if (drawCount === 0) return null;

  return (
    <Card>
      <ListRow
        icon={NotebookPen}
        title="Your journal"
        subtitle={formatJournalStatus(drawCount)}
        onPress={() => router.navigate('/games/journal')}
      />
    </Card>
  );
}
