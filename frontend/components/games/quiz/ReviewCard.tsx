import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SolvedQuizQuestion } from '@/api/generated/endpoints';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useCrystal } from '@/hooks/useCrystal';

interface ReviewCardProps {
  question: SolvedQuizQuestion;
  questionNumber: number;
  /** Undefined if the user did not play. */
  selectedIndex: number | undefined;
}

export function ReviewCard({
  question,
  questionNumber,
  selectedIndex,
}: ReviewCardProps): ReactNode {
  const router = useRouter();
  const { prompt, options, correctOptionIndex, explanation, crystalId } = question;
  const crystal = useCrystal(crystalId);
  const isCorrect = selectedIndex === correctOptionIndex;

  return (
    <Card>
      <View className="gap-2 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="overline" color="accentForeground">
            Question {questionNumber}
          </Text>
          {isCorrect && <Tag tone="success" icon={Check} label="You got it" />}
          {!isCorrect && selectedIndex !== undefined && (
            <Tag tone="danger" icon={X} label={`You chose: ${options[selectedIndex]}`} />
          )}
        </View>
        <Text variant="row">{prompt}</Text>
        <Text variant="bodyStrong" color="success">
          Answer: {options[correctOptionIndex]}
        </Text>
        <Text color="foregroundMuted">{explanation}</Text>
      </View>
      {crystal && (
        <View className="border-t border-border">
          <ListRow
            leading={
              <CrystalImage
                crystal={crystal}
                size="thumbnail"
                className="h-9 w-9 rounded-control"
              />
            }
            title={`Read about ${crystal.name}`}
            onPress={() => router.push(`/crystal/${crystal.id}`)}
          />
        </View>
      )}
    </Card>
  );
}
