import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectTransfer, transferChanged } from '@/store/collection/backupSlice';
import { startTransfer } from '@/store/collection/transferThunks';

const CONFIRMATIONS = {
  backup: {
    title: 'Back up to a different account?',
    message:
      'This phone last used another account’s backup. Every crystal, photo and note on it will be copied to the account you’re signed in to now.',
    confirmLabel: 'Back up to this account',
  },
  restore: {
    title: 'Restore from a different account?',
    message:
      'This phone last used another account’s backup. The two collections will be combined here, and future backups will go to the account you’re signed in to now.',
    confirmLabel: 'Restore from this account',
  },
};

/** Asks before a backup or restore mixes the collections of two accounts. */
export function AccountChangeSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const transfer = useAppSelector(selectTransfer);
  if (transfer?.status !== 'awaitingConfirmation') return null;

  return (
    <ConfirmSheet
      isOpen
      {...CONFIRMATIONS[transfer.kind]}
      onConfirm={() => dispatch(startTransfer(transfer.kind, { isAccountConfirmed: true }))}
      onClose={() => dispatch(transferChanged(null))}
    />
  );
}
