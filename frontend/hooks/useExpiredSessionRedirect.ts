import { router } from 'expo-router';
import { useEffect } from 'react';
import { selectHasSessionExpired } from '@/store/account/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Opens sign-in over the current screen when the server ends the session. */
export function useExpiredSessionRedirect(): void {
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  useEffect(() => {
    if (hasSessionExpired) router.navigate('/sign-in');
  }, [hasSessionExpired]);
}
