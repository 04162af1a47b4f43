import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PrizeQuiz, QuizEntry } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSubmission } from '@/store/quiz/submissionSlice';
import { SubmitAnswersButton } from './SubmitAnswersButton';

interface PrizeQuizActionsProps {
  quiz: PrizeQuiz;
  entry: QuizEntry | undefined;
}

/** The next step in an open prize quiz, or the reason that there is none. */
export function PrizeQuizActions({ quiz, entry }: PrizeQuizActionsProps): ReactNode {
  const router = useRouter();
  const submission = useAppSelector((state) => selectSubmission(state, quiz.id));
  const openQuiz = (): void => router.navigate('/games/quizzes/prize');

  if (entry?.bestAttempt?.score === quiz.questions.length) {
    return <Text color="onHero">You’re in the draw with full marks. Good luck!</Text>;
  }
  if (entry?.remainingAttemptCount === 0) {
    return <Text color="onHero">You’ve had all your tries. A new quiz opens on Monday.</Text>;
  }
  if (submission && !submission.isRejected) {
    return (
      <View className="gap-2">
        <Text color="onHero">Your answers are saved, but not entered yet.</Text>
        <SubmitAnswersButton submission={submission} variant="accent" />
        <Button label="Change my answers" variant="heroOutline" onPress={openQuiz} />
      </View>
    );
  }
  const label = entry?.bestAttempt ? 'Have another try' : 'Play for the prize';
  return <Button label={label} variant="accent" onPress={openQuiz} />;
}
