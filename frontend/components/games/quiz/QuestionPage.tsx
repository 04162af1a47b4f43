import { useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import type { Quiz, QuizQuestion, SolvedQuizQuestion } from '@/api/generated/endpoints';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playSelectionHaptic, playSuccessHaptic } from '@/services/haptics';
import { ExplanationCard } from './ExplanationCard';
import { OptionButton } from './OptionButton';
import { QuestionPhoto } from './QuestionPhoto';

interface QuestionPageProps {
  kind: Quiz['kind'];
  /** A solved question reveals its answer as soon as an option is selected. */
  question: QuizQuestion | SolvedQuizQuestion;
  selectedIndex: number | undefined;
  onSelect: (optionIndex: number) => void;
}

export function QuestionPage({
  kind,
  question,
  selectedIndex,
  onSelect,
}: QuestionPageProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { prompt, options } = question;
  const solution = 'correctOptionIndex' in question ? question : undefined;
  const isRevealed = solution !== undefined && selectedIndex !== undefined;

  useAnnouncement(prompt);

  function selectOption(optionIndex: number): void {
    if (optionIndex === solution?.correctOptionIndex) playSuccessHaptic();
    else playSelectionHaptic();
    onSelect(optionIndex);
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <Animated.View entering={FadeIn}>
        <View className="gap-3 pt-1">
          {kind === 'photo' && solution && (
            <QuestionPhoto crystalId={solution.crystalId} isAnswered={isRevealed} />
          )}
          <Text role="heading" variant={kind === 'photo' ? 'section' : 'heading'} className="mb-1">
            {prompt}
          </Text>
          <View role="radiogroup" aria-label={prompt} className="gap-2">
            {options.map((option, index) => (
              <OptionButton
                key={option}
                label={option}
                index={index}
                isSelected={index === selectedIndex}
                isCorrect={isRevealed ? index === solution.correctOptionIndex : undefined}
                onPress={() => selectOption(index)}
              />
            ))}
          </View>
        </View>
      </Animated.View>
      {isRevealed && (
        <ExplanationCard
          question={solution}
          isCorrect={selectedIndex === solution.correctOptionIndex}
          onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
        />
      )}
      {kind === 'meanings' && <FolkloreDisclaimer />}
    </ScrollContent>
  );
}
