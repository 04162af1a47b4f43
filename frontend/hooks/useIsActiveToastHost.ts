import { useEffect, useState } from 'react';
import { clearVisibleToast, restoreVisibleToast } from '@/services/toast';

/** The `setIsActive` of each mounted host, oldest first. */
const hostSetters: ((isActive: boolean) => void)[] = [];

/**
 * Returns true only in the ToastHost that mounted last, and moves a visible toast into it.
 * Given several hosts, the library uses the one that rendered last, which a modal may cover.
 */
export function useIsActiveToastHost(): boolean {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    hostSetters.at(-1)?.(false);
    hostSetters.push(setIsActive);
    return () => {
      hostSetters.splice(hostSetters.indexOf(setIsActive), 1);
      hostSetters.at(-1)?.(true);
      if (hostSetters.length === 0) clearVisibleToast();
    };
  }, []);

  useEffect(() => {
    if (isActive) restoreVisibleToast();
  }, [isActive]);

  return isActive;
}
