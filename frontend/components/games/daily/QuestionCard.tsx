import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDailyQuestions } from '@/store/games/journalSlice';
import type { JournalDraw } from '@/types/journal';
import { getQuestionText } from '@/utils/dailyDraw';
import { AnswerSheet } from './AnswerSheet';

interface QuestionCardProps {
  draw: JournalDraw;
}

export function QuestionCard({ draw }: QuestionCardProps): ReactNode {
  const questionText = getQuestionText(draw.questionId, useAppSelector(selectDailyQuestions));
  const [isEditing, setIsEditing] = useState(false);
  const isAnswered = draw.answer !== '';

  return (
    <Card className="p-4">
      <Text variant="overline" color="accentForeground">
        The daily question
      </Text>
      <Text variant="row" className="mb-3 mt-1">
        {questionText}
      </Text>
      {isAnswered && (
        <View className="mb-3 border-l-2 border-accent pl-3">
          <Text>{draw.answer}</Text>
        </View>
      )}
      <Button
        label={isAnswered ? 'Edit your answer' : 'Write your answer'}
        icon={PenLine}
        variant={isAnswered ? 'secondary' : 'primary'}
        onPress={() => setIsEditing(true)}
      />
      <AnswerSheet
        key={`${draw.ownerId}/${draw.date}`}
        draw={draw}
        questionText={questionText}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}
