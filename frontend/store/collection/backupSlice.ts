import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAccountChange } from '@/store/account/sessionSlice';
import type { TransferKind } from '@/types/collection';
import type { CollectionRecords } from '@/utils/collection/backupStatus';
import { selectCollectionItemsWithTombstones } from './collectionSlice';
import { selectWishlistItemsWithTombstones } from './wishlistSlice';

/** Counts items in a backup and photos in a restore. `totalCount` is 0 until it is known. */
export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

/** A backup or a restore. Only one runs at a time. */
type Transfer =
  | { kind: TransferKind; status: 'awaitingConfirmation' }
  | { kind: TransferKind; status: 'running'; progress: TransferProgress }
  | { kind: TransferKind; status: 'failed'; errorMessage: string };

/** How many of the backup's records the device lacked at sign-in. */
export interface RestoreOffer {
  itemCount: number;
  wishlistCount: number;
}

interface BackupState {
  /** The customer whose backup this device last used. It outlives a sign-out. */
  customerId: string | null;
  transfer: Transfer | null;
  restoreOffer: RestoreOffer | null;
}

const initialState: BackupState = { customerId: null, transfer: null, restoreOffer: null };

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupAccountLoaded(state, action: PayloadAction<string | null>) {
      state.customerId = action.payload;
    },
    restoreOfferChanged(state, action: PayloadAction<RestoreOffer | null>) {
      state.restoreOffer = action.payload;
    },
    transferChanged(state, action: PayloadAction<Transfer | null>) {
      state.transfer = action.payload;
      state.restoreOffer = null;
    },
    transferProgressed(state, action: PayloadAction<TransferProgress>) {
      if (state.transfer?.status === 'running') state.transfer.progress = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAccountChange, (state) => {
      state.restoreOffer = null;
      // A running transfer clears itself once it has stopped.
      if (state.transfer?.status !== 'running') state.transfer = null;
    }),
  selectors: {
    selectBackupCustomerId: (state) => state.customerId,
    selectRestoreOffer: (state) => state.restoreOffer,
    selectTransfer: (state) => state.transfer,
    selectIsTransferRunning: (state) => state.transfer?.status === 'running',
  },
});

export const { backupAccountLoaded, restoreOfferChanged, transferChanged, transferProgressed } =
  backupSlice.actions;
export const {
  selectBackupCustomerId,
  selectRestoreOffer,
  selectTransfer,
  selectIsTransferRunning,
} = backupSlice.selectors;

export const selectCollectionRecords = createSelector(
  [selectCollectionItemsWithTombstones, selectWishlistItemsWithTombstones],
  (items, wishlist): CollectionRecords => ({ items, wishlist }),
);
