import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { PrizeDraw } from '@/api/generated/endpoints';
import { SparkleBurst } from '@/components/games/artwork/SparkleBurst';
import { ProductImage } from '@/components/shop/ProductImage';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSubmission } from '@/store/quiz/submissionSlice';
import { formatInteger } from '@/utils/counts';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { describePrizeDraw, formatScore, scoreAnswers } from '@/utils/quiz';
import { AnswerReview } from './AnswerReview';
import { HeroStatistics } from './HeroStatistics';
import { ScoreActionBar } from './ScoreActionBar';
import { ScoreHero } from './ScoreHero';

const PRIZE_QUIZ = { kind: 'prize', title: 'Weekly prize quiz' } as const;

interface PrizeDrawResultProps {
  draw: PrizeDraw;
  onRefresh: () => unknown;
}

export function PrizeDrawResult({ draw, onRefresh }: PrizeDrawResultProps): ReactNode {
  const router = useRouter();
  const submission = useAppSelector((state) => selectSubmission(state, draw.quizId));
  const { bestAttempt, questions, prize, topScore, entrantCount } = draw;
  const result = bestAttempt ?? (submission && scoreAnswers(questions, submission.optionIndexes));
  const hasScore = result !== undefined && result.total > 0;

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OfflineBanner detail="This may be out of date." />
        <ScoreHero
          kind="prize"
          result={hasScore && !prize ? result : undefined}
          title={prize ? 'You won!' : `Drawn on ${formatWeekdayDate(new Date(draw.drawnAt))}`}
          message={describePrizeDraw(draw, submission !== undefined)}
        >
          {topScore !== null && (
            <HeroStatistics
              statistics={[
                {
                  label: 'Top score',
                  value: formatScore({ score: topScore, total: questions.length }),
                },
                { label: 'Entered', value: formatInteger(entrantCount) },
              ]}
            />
          )}
          {prize && <SparkleBurst />}
        </ScoreHero>
        {prize && (
          <Card>
            <ListRow
              leading={
                <ProductImage product={prize.product} className="h-14 w-14 rounded-control" />
              }
              title={prize.product?.title ?? 'We’re choosing your prize'}
              subtitle="Free with your next order, or ask us to post it at no cost"
              onPress={() => router.navigate('/prizes')}
            />
          </Card>
        )}
        <AnswerReview
          questions={questions}
          optionIndexes={(bestAttempt ?? submission)?.optionIndexes}
        />
      </ScrollContent>
      {hasScore && <ScoreActionBar quiz={PRIZE_QUIZ} result={result} />}
    </>
  );
}
