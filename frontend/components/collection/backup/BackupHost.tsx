import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsTransferRunning } from '@/store/collection/backupSlice';
import { AccountChangeSheet } from './AccountChangeSheet';
import { RestoreOfferSheet } from './RestoreOfferSheet';
import { WakeLock } from './WakeLock';

/** Everything that backups and restores need mounted on every screen. Render it once. */
export function BackupHost(): ReactNode {
  const isTransferRunning = useAppSelector(selectIsTransferRunning);
  return (
    <>
      <RestoreOfferSheet />
      <AccountChangeSheet />
      {/* iOS suspends the app, and with it the transfer, when the screen locks. */}
      {isTransferRunning && <WakeLock />}
    </>
  );
}
