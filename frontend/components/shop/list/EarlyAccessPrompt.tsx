import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectIsOffline } from '@/store/lifecycleSlice';

/** Renders only for a guest who is online. */
export function EarlyAccessPrompt(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);
  const requireSignIn = useRequireSignIn();
  if (isSignedIn || isOffline) return null;
  return (
    <Notice
      icon={Sparkles}
      message="See new deliveries first."
      action={<TextButton label="Sign in" onPress={requireSignIn} />}
    />
  );
}
