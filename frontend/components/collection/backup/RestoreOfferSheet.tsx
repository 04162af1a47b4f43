import { useRouter, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  restoreOfferChanged,
  selectRestoreOffer,
  type RestoreOffer,
} from '@/store/collection/backupSlice';
import { startTransfer } from '@/store/collection/transferThunks';
import { formatCount } from '@/utils/counts';

function describeOffer({ itemCount, wishlistCount }: RestoreOffer): string {
  const contents = [
    itemCount > 0 && formatCount(itemCount, 'piece'),
    wishlistCount > 0 && formatCount(wishlistCount, 'wish', 'wishes'),
  ];
  return `Your backup has ${contents.filter(Boolean).join(' and ')} that this phone doesn’t have yet.`;
}

/** Waits until a tab is on screen, so that it never interrupts a purchase or a form. */
export function RestoreOfferSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isOnTab = useSegments()[0] === '(tabs)';
  const offer = useAppSelector(selectRestoreOffer);
  if (offer === null || !isOnTab) return null;

  function startRestore(): void {
    router.navigate('/collection');
    void dispatch(startTransfer('restore'));
  }

  return (
    <ConfirmSheet
      isOpen
      title="Restore your collection?"
      message={describeOffer(offer)}
      confirmLabel="Restore now"
      cancelLabel="Not now"
      onConfirm={startRestore}
      onClose={() => dispatch(restoreOfferChanged(null))}
    />
  );
}
