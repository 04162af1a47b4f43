import { useEffect } from 'react';
import { recordCrystalView } from '@/store/games/activityThunks';
import { trackUsageEvent } from '@/store/usageEvents';
import { useAppDispatch } from './useAppStore';

/** Counts the open guide entry towards the weekly challenge, badges and usage statistics. */
export function useRecordCrystalView(crystalId: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (crystalId === undefined) return;
    void dispatch(recordCrystalView(crystalId));
    dispatch(trackUsageEvent('crystal_viewed'));
  }, [dispatch, crystalId]);
}
