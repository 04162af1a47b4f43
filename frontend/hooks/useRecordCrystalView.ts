import { useEffect } from 'react';
import { recordCrystalView } from '@/store/games/activityThunks';
import { useAppDispatch } from './useAppStore';

/** Counts the open guide entry towards the weekly challenge and badges. */
export function useRecordCrystalView(crystalId: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (crystalId !== undefined) void dispatch(recordCrystalView(crystalId));
  }, [dispatch, crystalId]);
}
