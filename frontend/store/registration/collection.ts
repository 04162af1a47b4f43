import { backupSlice } from '@/store/collection/backupSlice';
import { collectionSlice } from '@/store/collection/collectionSlice';
import { draftSlice } from '@/store/collection/draftSlice';
import { recoverDrafts } from '@/store/collection/draftThunks';
import { photoSlice } from '@/store/collection/photoSlice';
import { loadPhotos, registerPhotoCleanupListener } from '@/store/collection/photoThunks';
import { loadCollectionRecords } from '@/store/collection/recordThunks';
import { wishlistSlice } from '@/store/collection/wishlistSlice';
import type { AppThunk, StartListening } from '@/store/types';

export const slices = [
  collectionSlice,
  wishlistSlice,
  photoSlice,
  draftSlice,
  backupSlice,
] as const;
export const loaders: (() => AppThunk)[] = [loadCollectionRecords, loadPhotos, recoverDrafts];
export const listeners: ((startListening: StartListening) => void)[] = [
  registerPhotoCleanupListener,
];
