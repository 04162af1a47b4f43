import type { ReactNode } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { BasketSkeleton } from './BasketSkeleton';

interface MissingBasketStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function MissingBasketState({ error, onRetry }: MissingBasketStateProps): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (!isSignedIn) {
    return (
      <SignInPrompt
        title="Sign in to see your basket"
        message="It’s saved with your website account, along with your points and gifts."
      />
    );
  }
  if (error)
    return <ErrorState title="We couldn’t load your basket" error={error} onRetry={onRetry} />;
  return <BasketSkeleton />;
}
