import type { ReactNode } from 'react';
import type { ShopWeek } from '@/api/generated/endpoints';
import { ActionBar } from '@/components/ui/ActionBar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSubmission } from '@/store/quiz/submissionSlice';
import type { SubmissionOutcome } from '@/types/quiz';
import { formatClosingTime } from '@/utils/quiz';
import { RulesRow } from './RulesRow';
import { ScoreHero } from './ScoreHero';
import { SubmitAnswersButton } from './SubmitAnswersButton';

const STATUS_TEXTS = {
  stored: {
    title: 'One step from the draw',
    message:
      'Your answers are saved on this phone. Enter them to see your score and play for the prize.',
  },
  sending: { title: 'Marking your answers', message: 'This should only take a moment.' },
  failed: {
    title: 'Your answers are saved',
    message: 'They aren’t entered yet. We’ll try again when you next open the app online.',
  },
  rejected: {
    title: 'We couldn’t enter this try',
    message: 'You can still see the right answers once the winner is drawn.',
  },
};

interface UnscoredPrizeResultProps {
  quizId: string;
  week: ShopWeek;
  /** Undefined until the answers are sent. */
  outcome: Exclude<SubmissionOutcome, { status: 'scored' }> | undefined;
}

export function UnscoredPrizeResult({
  quizId,
  week,
  outcome,
}: UnscoredPrizeResultProps): ReactNode {
  const submission = useAppSelector((state) => selectSubmission(state, quizId));
  const status = outcome?.status ?? 'stored';
  const canSubmit = submission !== undefined && status !== 'rejected';

  return (
    <>
      <ScrollContent>
        {outcome && 'message' in outcome && <Notice tone="danger" message={outcome.message} />}
        <ScoreHero kind="prize" {...STATUS_TEXTS[status]} />
        {canSubmit && (
          <Notice
            message={`Entries close at ${formatClosingTime(week)}. After that you can see how you did, entered or not.`}
          />
        )}
        <Card>
          <RulesRow />
        </Card>
      </ScrollContent>
      {canSubmit && (
        <ActionBar>
          <SubmitAnswersButton submission={submission} />
        </ActionBar>
      )}
    </>
  );
}
