import type { ReactNode } from 'react';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { SignInPrompt } from './SignInPrompt';

interface SignedInScreenProps {
  title: string;
  promptTitle: string;
  promptMessage: string;
  /** Mounted only for a signed-in customer, so their queries need no `skip`. */
  children: ReactNode;
}

/** A pushed screen that shows a guest a sign-in prompt instead of its content. */
export function SignedInScreen({
  title,
  promptTitle,
  promptMessage,
  children,
}: SignedInScreenProps): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen>
      <NavigationBar title={title} />
      {isSignedIn ? (
        children
      ) : (
        <ScrollContent>
          <SignInPrompt title={promptTitle} message={promptMessage} />
        </ScrollContent>
      )}
    </Screen>
  );
}
