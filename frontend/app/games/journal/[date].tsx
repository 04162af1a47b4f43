import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardFace } from '@/components/games/daily/CardFace';
import { DrawActionBar } from '@/components/games/daily/DrawActionBar';
import { QuestionCard } from '@/components/games/daily/QuestionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { useGoBack } from '@/hooks/useGoBack';
import { selectDrawByDate } from '@/store/games/journalSlice';

export default function JournalEntryScreen(): ReactNode {
  const goBack = useGoBack();
  const { date } = useLocalSearchParams<{ date: string }>();
  const draw = useAppSelector((state) => selectDrawByDate(state, date));
  const crystal = useCrystal(draw?.crystalId ?? null);

  return (
    <Screen>
      <NavigationBar title="Journal entry" />
      {draw ? (
        <ScrollContent>
          <View className="pb-4 pt-2">
            <CardFace date={date} crystal={crystal} />
          </View>
          <QuestionCard draw={draw} />
          <FolkloreDisclaimer />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={NotebookPen}
          title="No card for that day"
          message="Your journal has the days you did draw."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      )}
      {crystal && <DrawActionBar date={date} crystal={crystal} />}
    </Screen>
  );
}
