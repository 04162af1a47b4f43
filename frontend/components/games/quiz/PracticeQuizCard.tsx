import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PracticeQuiz, QuizEntry } from '@/api/generated/endpoints';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecordedActivity } from '@/store/games/activitySlice';
import { formatCount } from '@/utils/counts';
import { formatScore, getBestScore } from '@/utils/quiz';
import { ARTWORK_BY_QUIZ_KIND } from './quizArtwork';

interface PracticeQuizCardProps {
  quiz: PracticeQuiz;
  entry: QuizEntry | undefined;
}

export function PracticeQuizCard({ quiz, entry }: PracticeQuizCardProps): ReactNode {
  const router = useRouter();
  const { quizResults } = useAppSelector(selectRecordedActivity);
  const score = getBestScore(quiz.id, quizResults, entry);
  const total = quiz.questions.length;

  return (
    <Card
      onPress={() => router.navigate(`/games/quizzes/${quiz.kind}`)}
      className="flex-row items-center gap-3 p-3"
    >
      <View className="h-16 w-16">
        <EnamelPin artwork={ARTWORK_BY_QUIZ_KIND[quiz.kind]} />
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="row">{quiz.title}</Text>
        <Text variant="caption" color="foregroundMuted">
          {quiz.description}
        </Text>
        {score === null ? (
          <Tag tone="neutral" label={formatCount(total, 'question')} />
        ) : (
          <Tag tone="success" icon={Check} label={`Your best: ${formatScore({ score, total })}`} />
        )}
      </View>
    </Card>
  );
}
