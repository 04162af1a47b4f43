import { signInScreenClosed } from '@/store/account/sessionSlice';
import { appStarted } from '@/store/lifecycleSlice';
import type { StartListening } from '@/store/types';
import { deleteUnusedPhotos } from './photoThunks';
import { offerRestore } from './restoreThunks';

export function registerCollectionListeners(startListening: StartListening): void {
  startListening({
    // Only at start-up, when no open form, backup or restore can still need a file.
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(deleteUnusedPhotos()),
  });
  startListening({
    actionCreator: signInScreenClosed,
    effect: (_action, { dispatch }) => dispatch(offerRestore()),
  });
}
