import { setStockAlert } from '@/store/collection/wishlistThunks';
import { useAppDispatch } from './useAppStore';
import { useNotificationPermission } from './useNotificationPermission';

/** Returns a function that switches a stock alert. It stays off if the permission is refused. */
export function useSetStockAlert(): (crystalId: string, isOn: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  const { requestPermission } = useNotificationPermission();
  return async (crystalId, isOn) => {
    if (isOn && !(await requestPermission())) return;
    await dispatch(setStockAlert(crystalId, isOn));
  };
}
