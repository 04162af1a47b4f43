import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PrizeQuiz, QuizEntry, ShopWeek } from '@/api/generated/endpoints';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { ProductImage } from '@/components/shop/ProductImage';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { selectSubmissionOutcome } from '@/store/quiz/submissionSlice';
import { formatClosingTime, formatScore } from '@/utils/quiz';
import { HeroStatistics } from './HeroStatistics';
import { PrizeQuizActions } from './PrizeQuizActions';
import { ARTWORK_BY_QUIZ_KIND } from './quizArtwork';

interface PrizeQuizHeroProps {
  quiz: PrizeQuiz;
  week: ShopWeek;
  /** Undefined for a guest. */
  entry: QuizEntry | undefined;
}

export function PrizeQuizHero({ quiz, week, entry }: PrizeQuizHeroProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const outcome = useAppSelector((state) => selectSubmissionOutcome(state, quiz.id));
  const { title, description, prizeProduct } = quiz;

  return (
    <HeroCard hasMotif={false} className="gap-3">
      <View className={clsx('gap-3', isTextLarge ? 'flex-col-reverse' : 'flex-row items-center')}>
        <View className={clsx('gap-1', !isTextLarge && 'flex-1')}>
          <Text variant="overline" color="accent">
            {title}
          </Text>
          <Text role="heading" variant="heading" color="onHero">
            {prizeProduct ? `Win: ${prizeProduct.title}` : 'Win a piece from the shop'}
          </Text>
        </View>
        <View className="h-20 w-20">
          {prizeProduct ? (
            <ProductImage
              product={prizeProduct}
              className="flex-1 rounded-card border border-accent"
            />
          ) : (
            <EnamelPin artwork={ARTWORK_BY_QUIZ_KIND.prize} />
          )}
        </View>
      </View>
      <Text color="onHeroMuted">{description}</Text>
      {entry && (
        <HeroStatistics
          statistics={[
            {
              label: 'Your best',
              value: entry.bestAttempt ? formatScore(entry.bestAttempt) : 'None yet',
            },
            { label: 'Tries left', value: String(entry.remainingAttemptCount) },
          ]}
        />
      )}
      {outcome && 'message' in outcome && <Notice tone="danger" message={outcome.message} />}
      <PrizeQuizActions quiz={quiz} entry={entry} />
      <Text variant="caption" color="onHeroMuted">
        Closes at {formatClosingTime(week)}.
      </Text>
    </HeroCard>
  );
}
