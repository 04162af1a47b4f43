import { useRouter } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DailyCardContent } from '@/components/games/daily/DailyCardContent';
import { DailyCardSkeleton } from '@/components/games/daily/DailyCardSkeleton';
import { StreakCounter } from '@/components/games/daily/StreakCounter';
import { CatalogueGate } from '@/components/guide/detail/CatalogueGate';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { useDailyCard } from '@/hooks/useDailyCard';

export default function DailyCardScreen(): ReactNode {
  const router = useRouter();
  const { streak } = useDailyCard();

  return (
    <Screen>
      <NavigationBar
        title="Daily card"
        actions={
          <View className="-ml-2 flex-row items-center gap-1.5">
            <StreakCounter dayCount={streak.dayCount} />
            <IconButton
              icon={NotebookPen}
              label="Journal"
              onPress={() => router.navigate('/games/journal')}
            />
          </View>
        }
      />
      <CatalogueGate skeleton={<DailyCardSkeleton />}>
        <DailyCardContent />
      </CatalogueGate>
    </Screen>
  );
}
