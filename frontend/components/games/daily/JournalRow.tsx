import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCrystal } from '@/hooks/useCrystal';
import { selectDailyQuestions } from '@/store/games/journalSlice';
import type { JournalDraw } from '@/types/journal';
import { getQuestionText, MISSING_CRYSTAL_NAME } from '@/utils/dailyDraw';
import { formatFullDate } from '@/utils/dateFormatting';
import { parseLocalDate } from '@/utils/localDate';

interface JournalRowProps {
  draw: JournalDraw;
}

export function JournalRow({ draw }: JournalRowProps): ReactNode {
  const router = useRouter();
  const crystal = useCrystal(draw.crystalId);
  const questions = useAppSelector(selectDailyQuestions);

  return (
    <Card
      onPress={() => router.navigate(`/games/journal/${draw.date}`)}
      className="mb-3 gap-3 p-3.5"
    >
      <View className="flex-row items-center gap-3.5">
        <View className="h-20 w-16 overflow-hidden rounded-b-lg rounded-t-[32px] border border-accent bg-surface-muted">
          {crystal && <CrystalImage crystal={crystal} size="thumbnail" className="flex-1" />}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="accentForeground">
            {formatFullDate(parseLocalDate(draw.date))}
          </Text>
          <Text variant="row">{crystal?.name ?? MISSING_CRYSTAL_NAME}</Text>
          <Text variant="caption" color="foregroundMuted">
            {getQuestionText(draw.questionId, questions)}
          </Text>
        </View>
      </View>
      {draw.answer !== '' && (
        <View className="border-l-2 border-accent pl-3">
          <Text numberOfLines={4}>{draw.answer}</Text>
        </View>
      )}
    </Card>
  );
}
