import { startTransfer } from '@/store/collection/transferThunks';
import type { TransferKind } from '@/types/collection';
import { useAppDispatch } from './useAppStore';
import { useRequireSignIn } from './useRequireSignIn';

/** Returns a function that starts a backup or restore, asking a guest to sign in first. */
export function useStartTransfer(): (kind: TransferKind) => Promise<void> {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  return async (kind) => {
    if (await requireSignIn()) await dispatch(startTransfer(kind));
  };
}
