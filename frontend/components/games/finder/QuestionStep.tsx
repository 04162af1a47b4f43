import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playSelectionHaptic } from '@/services/haptics';
import type { FinderAnswer, FinderQuestion } from '@/types/crystalFinder';
import { AnswerTile } from './AnswerTile';

/** With more answers than this, the pictures are shorter so that three rows fit the screen. */
const MAX_SQUARE_TILE_COUNT = 4;

interface QuestionStepProps {
  question: FinderQuestion;
  selectedAnswer: FinderAnswer | undefined;
  onSelect: (answer: FinderAnswer) => void;
}

export function QuestionStep({ question, selectedAnswer, onSelect }: QuestionStepProps): ReactNode {
  const { prompt, answers } = question;

  useAnnouncement(prompt);

  function selectAnswer(answer: FinderAnswer): void {
    playSelectionHaptic();
    onSelect(answer);
  }

  return (
    <ScrollContent>
      <Animated.View entering={FadeIn}>
        <Text role="heading" variant="title" className="mb-3">
          {prompt}
        </Text>
        <View role="radiogroup" aria-label={prompt} className="-mx-[5px] flex-row flex-wrap">
          {answers.map((answer) => (
            <AnswerTile
              key={answer.label}
              answer={answer}
              artworkAspectRatio={answers.length > MAX_SQUARE_TILE_COUNT ? 4 / 3 : 1}
              isSelected={answer === selectedAnswer}
              onPress={() => selectAnswer(answer)}
            />
          ))}
        </View>
      </Animated.View>
    </ScrollContent>
  );
}
