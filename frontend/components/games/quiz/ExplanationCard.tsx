import type { ReactNode } from 'react';
import type { SolvedQuizQuestion } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ExplanationCardProps {
  question: SolvedQuizQuestion;
  isCorrect: boolean;
  onLayout: () => void;
}

/** Announces the verdict when it mounts. */
export function ExplanationCard({
  question,
  isCorrect,
  onLayout,
}: ExplanationCardProps): ReactNode {
  const { options, correctOptionIndex, explanation } = question;
  const verdict = isCorrect ? 'That’s right' : 'Not quite';
  const announcement = `${verdict}. Answer: ${options[correctOptionIndex]}. ${explanation}`;

  useAnnouncement(announcement);

  return (
    <Card onLayout={onLayout} className="gap-1 p-3.5">
      <Text variant="section" color={isCorrect ? 'success' : 'danger'}>
        {verdict}
      </Text>
      <Text>{explanation}</Text>
    </Card>
  );
}
