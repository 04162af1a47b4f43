import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

interface QuestionProgressProps {
  questionIndex: number;
  questionCount: number;
}

export function QuestionProgress({
  questionIndex,
  questionCount,
}: QuestionProgressProps): ReactNode {
  const questionNumber = questionIndex + 1;
  return (
    <View className="gap-3 px-gutter pb-1">
      <ProgressBar label="Progress" progress={questionNumber / questionCount} />
      <Text variant="overline" color="accentForeground" hasTabularFigures>
        Question {questionNumber} of {questionCount}
      </Text>
    </View>
  );
}
