import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectSubmissionOutcome } from '@/store/quiz/submissionSlice';
import { submitAnswers } from '@/store/quiz/submissionThunks';
import type { QuizSubmission } from '@/types/quiz';

interface SubmitAnswersButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  submission: QuizSubmission;
}

/** Enters stored answers in the prize quiz, after a sign-in if one is needed. */
export function SubmitAnswersButton({ submission, variant }: SubmitAnswersButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const outcome = useAppSelector((state) => selectSubmissionOutcome(state, submission.quizId));

  async function handlePress(): Promise<void> {
    if (await requireSignIn()) await dispatch(submitAnswers(submission));
  }

  return (
    <Button
      label={isSignedIn ? 'Send my answers' : 'Sign in to enter'}
      variant={variant}
      isLoading={outcome?.status === 'sending'}
      onPress={handlePress}
    />
  );
}
