import { router } from 'expo-router';
import { useCallback } from 'react';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { waitForSignIn } from '@/store/account/sessionThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Returns a function that sends a guest to the sign-in screen and resolves to whether the user
 * is signed in. Signing in reloads account data, so the caller may have unmounted by then.
 */
export function useRequireSignIn(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return useCallback(async () => {
    if (isSignedIn) return true;
    router.navigate('/sign-in');
    return dispatch(waitForSignIn());
  }, [dispatch, isSignedIn]);
}
