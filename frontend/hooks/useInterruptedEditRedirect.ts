import { router } from 'expo-router';
import { useEffect } from 'react';
import { selectRecoveredDrafts } from '@/store/collection/draftSlice';
import { useAppSelector } from './useAppStore';

/** Reopens the edit form if Android destroyed the app while that form had the camera open. */
export function useInterruptedEditRedirect(): void {
  const id = useAppSelector(selectRecoveredDrafts).find((draft) => draft.isPickerOpen)?.itemId;
  useEffect(() => {
    if (id) router.navigate({ pathname: '/collection/edit', params: { id } });
  }, [id]);
}
