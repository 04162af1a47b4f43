import type { RootState } from '@/store/types';
import { selectOwnedCrystalIds } from './collectionSlice';
import { selectIsCrystalWished } from './wishlistSlice';

type Ownership = 'owned' | 'wished';

/** `wished` takes precedence, because someone who owns a crystal can still want another. */
export function selectOwnership(state: RootState, crystalId: string | null): Ownership | null {
  if (crystalId === null) return null;
  if (selectIsCrystalWished(state, crystalId)) return 'wished';
  return selectOwnedCrystalIds(state).has(crystalId) ? 'owned' : null;
}
