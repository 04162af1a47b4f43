import { isSyncTrigger } from '@/store/lifecycleSlice';
import type { StartListening } from '@/store/types';
import { refreshCatalogue } from './catalogueThunks';

export function registerGuideListeners(startListening: StartListening): void {
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(refreshCatalogue()),
  });
}
