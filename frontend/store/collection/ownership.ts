import type { RootState } from '@/store/types';
import { selectOwnedCrystalIds } from './collectionSlice';
import { selectIsCrystalWished } from './wishlistSlice';

export type Ownership = 'owned' | 'wished';

export const OWNERSHIP_LABELS: Record<Ownership, string> = {
  owned: 'Owned',
  wished: 'On your wishlist',
};

/** `wished` takes precedence, because someone who owns a crystal can still want another. */
export function selectOwnership(state: RootState, crystalId: string | null): Ownership | null {
  if (crystalId === null) return null;
  if (selectIsCrystalWished(state, crystalId)) return 'wished';
  return selectOwnedCrystalIds(state).has(crystalId) ? 'owned' : null;
}
