import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Quiz } from '@/api/generated/endpoints';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { ProgressRing } from '@/components/games/artwork/ProgressRing';
import { SparkleBurst } from '@/components/games/artwork/SparkleBurst';
import { StarField } from '@/components/games/artwork/StarField';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import type { QuizScore } from '@/types/quiz';
import { formatScore } from '@/utils/quiz';
import { ARTWORK_BY_QUIZ_KIND } from './quizArtwork';

const MIN_CELEBRATED_SCORE_RATIO = 0.8;

interface ScoreHeroProps {
  kind: Quiz['kind'];
  /** Omitted while the quiz has no score. */
  result?: QuizScore;
  title: string;
  message: string;
  children?: ReactNode;
}

export function ScoreHero({ kind, result, title, message, children }: ScoreHeroProps): ReactNode {
  const artwork = ARTWORK_BY_QUIZ_KIND[kind];

  return (
    <HeroCard hasMotif={false} className="gap-3">
      <View className="items-center">
        <StarField />
        <View className="h-36 w-36">
          {result ? (
            <ProgressRing artwork={artwork} count={result.score} targetCount={result.total} />
          ) : (
            <EnamelPin artwork={artwork} />
          )}
        </View>
        {result && result.score / result.total >= MIN_CELEBRATED_SCORE_RATIO && <SparkleBurst />}
      </View>
      <View aria-live="polite" className="gap-1">
        <Text
          role="heading"
          variant={result ? 'overline' : 'heading'}
          color={result ? 'accent' : 'onHero'}
          className="text-center"
        >
          {title}
        </Text>
        {result && (
          <Text variant="figure" color="onHero" className="text-center">
            {formatScore(result)}
          </Text>
        )}
        <Text color="onHeroMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}
