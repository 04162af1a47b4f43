import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

interface SignInPromptProps {
  title: string;
  message: string;
}

/** The signed-out state of a screen that needs an account. */
export function SignInPrompt({ title, message }: SignInPromptProps): ReactNode {
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState icon={UserRound} title={title} message={message}>
      <Button label="Sign in" onPress={requireSignIn} />
    </EmptyState>
  );
}
