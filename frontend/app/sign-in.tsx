import { useEffect, type ReactNode } from 'react';
import { SignInForm } from '@/components/account/SignInForm';
import { MessageHero } from '@/components/ui/MessageHero';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
  signInScreenClosed,
} from '@/store/account/sessionSlice';

export default function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);

  useEffect(() => {
    if (isSignedIn) goBack();
  }, [goBack, isSignedIn]);

  useEffect(() => {
    return () => {
      dispatch(signInScreenClosed());
    };
  }, [dispatch]);

  return (
    <Screen>
      <NavigationBar title="Sign in" />
      <ScrollContent>
        <OfflineBanner />
        {hasSessionExpired && <Notice message="Please sign in again. Your basket is saved." />}
        <MessageHero
          overline="Your website account"
          message="Spend your points and see new deliveries first."
        />
        <SignInForm />
      </ScrollContent>
    </Screen>
  );
}
